export type { RootScreenProps, TabParamList } from "./routes";
export { useOpen, useRootNavigation } from "./useOpen";
