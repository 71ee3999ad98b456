export const preventAutoHideAsync = async () => true;

export function hide() {}
