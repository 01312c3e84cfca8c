/** A browser reads a picked file where it lies. */
export async function removePickedCopies(): Promise<void> {}
