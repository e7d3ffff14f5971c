import type { DeviceInfo } from "@/core/services";

/** On a reserved example domain. Set the real address before a release: see docs/release.md. */
export const FEEDBACK_ADDRESS = "feedback@lamina.example";
export const FEEDBACK_SUBJECT = "Lamina feedback";

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export function createFeedbackBody(
  text: string,
  { appVersion, osName, osVersion }: DeviceInfo,
): string {
  return `${text.trim()}\n\nLamina ${appVersion}\n${osName} ${osVersion}`;
}

/** Encodes `body` as RFC 6068 requires, so that no character of it can add a header. */
export function createMailtoUrl(body: string): string {
  // A length limit can cut an emoji in half, and encodeURIComponent throws for that half.
  const wellFormedBody = body.replace(LONE_SURROGATE_PATTERN, "").replace(/\r\n|\r|\n/g, "\r\n");
  return `mailto:${FEEDBACK_ADDRESS}?subject=${encodeURIComponent(FEEDBACK_SUBJECT)}&body=${encodeURIComponent(wellFormedBody)}`;
}
