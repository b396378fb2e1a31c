import type { ReactNode } from "react";
import { Button } from "./button";
import type { IconName } from "./icon";
import { Illustration } from "./illustration";
import { Stack } from "./layout";
import { Heading, Text } from "./text";
import { sizes } from "./tokens";

export interface NoticeProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: { label: string; onPress(): void };
  /** Something is wrong, rather than empty. */
  broken?: boolean;
  children?: ReactNode;
}

/** Stands where content would be: nothing yet, no connection, an error. */
export function Notice({ icon, title, text, action, broken, children }: NoticeProps) {
  return (
    <Stack
      gap={20}
      padX={16}
      padY={48}
      align="center"
      style={{ alignSelf: "center", width: "100%", maxWidth: sizes.panel }}
    >
      <Illustration icon={icon} broken={broken} />
      <Stack gap={8} role="status">
        <Heading variant="title" align="center">
          {title}
        </Heading>
        {text ? (
          <Text color="muted" align="center">
            {text}
          </Text>
        ) : null}
      </Stack>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}
