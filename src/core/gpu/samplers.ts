import { cachePerRoot } from "./root-cache";

export const getLinearSampler = cachePerRoot((root) =>
  root.createSampler({ magFilter: "linear", minFilter: "linear" }),
);

export const getNearestSampler = cachePerRoot((root) => root.createSampler({}));
