import { callNative } from "../call-native";

function rejectWith(error: unknown) {
  return callNative("read", () => Promise.reject(error));
}

test.each([
  [{ message: 'disk-full: write returned "No space left on device"' }, "disk-full"],
  [{ message: "Exception in HostFunction: out-of-memory: byteLength is 9" }, "out-of-memory"],
  [
    { code: "access-denied", message: "access-denied: java.lang.SecurityException" },
    "access-denied",
  ],
  [{ code: "NSCocoaErrorDomain:640", message: "The volume is out of space." }, "disk-full"],
  [{ code: "NSCocoaErrorDomain:260", message: "There is no such file." }, "not-found"],
  [{ code: "NSCocoaErrorDomain:4097", message: "The connection was interrupted." }, "failed"],
  [{ code: "RNFS", message: "Folder does not exist" }, "not-found"],
  [{ code: "RNFS", message: "write failed: ENOSPC (No space left on device)" }, "disk-full"],
  [null, "failed"],
])("maps %j to %s", async (error, expectedCode) => {
  await expect(rejectWith(error)).rejects.toMatchObject({
    name: "ServiceError",
    code: expectedCode,
  });
});

test("drops a library's message, which can name the patient", async () => {
  const result = rejectWith({ code: "ENOENT", message: "ENOENT: open '/Jane Doe/1.dcm'" });

  await expect(result).rejects.toMatchObject({ message: 'read failed with code "ENOENT"' });
});

test("turns a synchronous exception into a rejection", async () => {
  const result = callNative("read", () => {
    throw new Error("Exception in HostFunction: failed: handle 3 is not open");
  });

  await expect(result).rejects.toThrow("read failed: handle 3 is not open");
});
