/** Builders of the steps in a table of test cases. */
import { screen } from "@testing-library/react-native";
import type { GatedServices } from "./gated-services";
import { pressControl } from "./launch-app";

export type Step = (services: GatedServices) => Promise<unknown>;

export function pressButton(name: string | RegExp): Step {
  return () => pressControl("button", name);
}

export function selectOption(name: string | RegExp): Step {
  return () => pressControl("radio", name);
}

export function toggleTool(name: string): Step {
  return () => pressControl("switch", name);
}

export function openTab(name: string): Step {
  return () => pressControl("tab", name);
}

export function expectText(text: string | RegExp): Step {
  return () => screen.findAllByText(text);
}
