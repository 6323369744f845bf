import type { ReactElement } from "react";
import { View } from "react-native";

import { RADIUS, SPACE } from "@/theme/tokens";
import { makeStyles } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Section } from "./Section";
import { Tappable } from "./Tappable";

type Props<T extends string> = {
  label: string;
  /** Each option's label, by its value. */
  options: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
  /** Each option's id is this, a hyphen and its value. */
  testID: string;
};

/** One of a few options. The chosen one has a tick as well as a colour. */
export function Choices<T extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {(Object.keys(options) as T[]).map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={options[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
            testID={`${testID}-${option}`}
            style={styles.option}
          >
            {option === value && <Icon name="check-bold" tone="accentText" size={14} />}
            <AppText
              variant="strong"
              tone={option === value ? "text" : "secondaryText"}
              style={styles.label}
            >
              {options[option]}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  option: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs / 2,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  label: { flexShrink: 1 },
}));
