import { Children, Fragment, type ReactNode } from "react";
import { Platform, Switch, View } from "react-native";
import { radius, space } from "@/constants/theme";
import { makeStyles, usePalette } from "@/hooks/theme";
import { Card, Divider } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props {
  title: string;
  /** Cuts off a title that can be long, such as a name. */
  titleLines?: number;
  subtitle?: string;
  icon?: IconName;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  value?: string;
  /** In place of the chevron that a row with `onPress` gets. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function Row(props: Props) {
  const { title, subtitle, icon, leading, value, trailing, onPress, destructive, disabled } = props;
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.disc, destructive && styles.destructiveDisc]}>
          <Icon name={icon} size={18} color={destructive ? "error" : "goldText"} />
        </View>
      )}
      <View style={styles.titles}>
        <Text color={destructive ? "error" : "text"} numberOfLines={props.titleLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" size={18} color="muted" />)}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchProps extends Pick<Props, "title" | "subtitle" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps) {
  const palette = usePalette();
  const toggle = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: palette.gold, false: palette.muted }}
      thumbColor={palette.onPhoto}
      {...(Platform.OS === "web" && { activeThumbColor: palette.onPhoto })}
    />
  );
  return <Row {...row} trailing={toggle} />;
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === "object" && "key" in child ? child.key : index}>
          {index > 0 && <Divider inset={space.md} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  group: { padding: 0, gap: 0, overflow: "hidden" },
  row: {
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    borderRadius: radius.card,
    // The card would clip a focus ring that lay outside the row.
    outlineOffset: -2,
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.full,
    backgroundColor: palette.goldWash,
    alignItems: "center",
    justifyContent: "center",
  },
  destructiveDisc: { backgroundColor: palette.errorWash },
  titles: { flex: 1 },
  value: { maxWidth: "50%" },
}));
