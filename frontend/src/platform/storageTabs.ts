// A phone runs one copy of the app, so there is nobody to tell.

export function tellOtherTabs(_collection: string, _ids: readonly string[]): void {}

export function watchOtherTabs(_collection: string, _listener: (ids: string[]) => void): void {}
