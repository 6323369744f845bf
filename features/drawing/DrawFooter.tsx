import type { ReactElement, ReactNode } from "react";

import { Footer } from "@/components/Footer";
import { Message } from "@/components/Message";

import { DrawButton } from "./DrawButton";
import type { DrawAction } from "./useDrawAction";

type Props = {
  action: DrawAction;
  label?: string;
  testID: string;
  isBusy?: boolean;
  children?: ReactNode;
};

export function DrawFooter({ action, label = "Draw", children, ...button }: Props): ReactElement {
  return (
    <Footer>
      {children}
      <Message text={action.errorAt()?.message} />
      <DrawButton label={label} onPress={action.start} {...button} />
    </Footer>
  );
}
