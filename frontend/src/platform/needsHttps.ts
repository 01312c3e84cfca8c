/** A browser keeps the camera and the location from a page that is neither HTTPS nor on its own machine. */
export const needsHttps = globalThis.isSecureContext === false;
