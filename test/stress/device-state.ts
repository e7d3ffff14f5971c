/** Changes of the device's state, on React Native's Jest mocks. */
import { act } from "@testing-library/react-native";
import { AppState, Dimensions, type AppStateStatus } from "react-native";

const listeners = new Set<(status: AppStateStatus) => void>();

export function countAppStateListeners(): number {
  return listeners.size;
}

function setWindowSize(width: number, height: number): void {
  const size = { width, height, scale: 1, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** A phone in portrait, with the app in the foreground. */
export function resetDeviceState(): void {
  setWindowSize(390, 844);
  listeners.clear();
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(() => [...listeners].forEach((listener) => listener(status)));
}

export async function rotateToLandscape(): Promise<void> {
  await act(() => setWindowSize(844, 390));
}
