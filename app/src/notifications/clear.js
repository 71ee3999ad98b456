export async function clearNotifications() {}
