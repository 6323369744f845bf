import type { ReactElement, ReactNode } from "react";

import { Footer } from "@/components/Footer";
import { Message } from "@/components/Message";
import { useIsKeyboardOpen } from "@/components/useIsKeyboardOpen";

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
  // With the keyboard open, a small phone has room for the button and the field, and no more.
  const isTyping = useIsKeyboardOpen();
  return (
    <Footer>
      {!isTyping && children}
      <Message text={action.errorAt()?.message} />
      <DrawButton label={label} onPress={action.start} {...button} />
    </Footer>
  );
}
