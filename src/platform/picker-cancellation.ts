import { errorCodes, isErrorWithCode } from "@react-native-documents/picker";

/** Resolves with null when the user dismisses the system picker, which the library rejects. */
export async function catchPickerCancellation<Result>(
  picking: Promise<Result>,
): Promise<Result | null> {
  try {
    return await picking;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
