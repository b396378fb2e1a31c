import type { ReactNode } from "react";
import { Row, Rule, Stack } from "./layout";
import { Heading, Text } from "./text";
import type { Space } from "./tokens";

interface SectionProps {
  title: string;
  hint?: string;
  /** Stands at the right of the title. */
  action?: ReactNode;
  /** Between the children: 0 for rows. */
  gap?: Space;
  children: ReactNode;
}

export function Section({ title, hint, action, gap = 16, children }: SectionProps) {
  return (
    <Stack gap={gap === 0 ? 4 : 12} style={{ paddingTop: 8 }}>
      <Rule heavy />
      <Stack gap={4} style={gap === 0 && { paddingTop: 8 }}>
        <Row>
          <Heading grow>{title}</Heading>
          {action}
        </Row>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}
