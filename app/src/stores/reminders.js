import { create } from "zustand";

/** When the latest reminder that reached the open app was due, by the server's clock. */
export const useReminders = create(() => ({ arrivedAt: 0 }));

export const noteReminder = ({ at }) => useReminders.setState({ arrivedAt: at });
