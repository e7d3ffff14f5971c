import { createFeedbackBody, createMailtoUrl } from "../feedback-draft";

const readFields = (body) => Object.fromEntries(new URL(createMailtoUrl(body)).searchParams);

test("the body holds only the text and the app and OS versions", () => {
  const device = { appVersion: "1.0.0", osName: "iOS", osVersion: "18.0", totalMemoryBytes: 8e9 };

  expect(createFeedbackBody("Too dark", device)).toBe("Too dark\n\nLamina 1.0.0\niOS 18.0");
});

test.each(["a&bcc=x@y.example", "why?#1", "100% + more", "🦷 Ж"])(
  "%s stays text in the body",
  (body) => {
    expect(readFields(body)).toEqual({ subject: "Lamina feedback", body });
  },
);

test("a newline becomes CRLF inside the body", () => {
  expect(readFields("a\nBcc: x@y.example").body).toBe("a\r\nBcc: x@y.example");
});

test("half of an emoji is dropped", () => {
  expect(readFields("ok🦷".slice(0, 3)).body).toBe("ok");
});
