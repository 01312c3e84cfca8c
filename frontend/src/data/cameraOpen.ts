import { create } from 'zustand';

/**
 * True from just before the form check opens the camera until it is released. Nothing may make a request
 * meanwhile. Outside React, use `useCameraOpen.getState()` and `useCameraOpen.subscribe()`.
 */
export const useCameraOpen = create<boolean>(() => false);
