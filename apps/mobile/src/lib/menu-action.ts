import type { IconName } from "./icons";

export type MenuAction = {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};
