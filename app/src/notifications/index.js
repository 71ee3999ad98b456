export function startNotifications() {}
