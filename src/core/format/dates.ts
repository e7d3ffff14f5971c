import dayjs from "dayjs";

/** Returns "14 Mar 2026" for an ISO date or date and time. */
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format("D MMM YYYY");
}

/** Returns "Today 09:32", "Yesterday 09:32" or the date, in the device's time zone. */
export function formatSavedAt(isoDateTime: string, now: Date = new Date()): string {
  const savedAt = dayjs(isoDateTime);
  if (savedAt.isSame(now, "day")) return savedAt.format("[Today] HH:mm");
  if (savedAt.add(1, "day").isSame(now, "day")) return savedAt.format("[Yesterday] HH:mm");
  return formatDate(isoDateTime);
}

/** Returns "09:32" for today, and the date for any other day. */
export function formatTimeOrDate(isoDateTime: string): string {
  const dateTime = dayjs(isoDateTime);
  return dateTime.isSame(dayjs(), "day") ? dateTime.format("HH:mm") : formatDate(isoDateTime);
}
