import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { useOnline } from "@/hooks/connection";
import { makeStyles } from "@/hooks/theme";
import { errorMessage } from "@/utils/errors";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} color="goldText" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const action = { label: "Retry", onPress: onRetry };
  return useOnline() ? (
    <EmptyState
      icon="alert-circle"
      title="That didn't load"
      message={errorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="wifi-off"
      title="Not saved on this device"
      message="This will load by itself when you're back online."
      action={action}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  state: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.huge,
  },
  disc: {
    width: 96,
    height: 96,
    marginBottom: space.sm,
    borderRadius: radius.full,
    backgroundColor: palette.goldWash,
    alignItems: "center",
    justifyContent: "center",
  },
  action: { marginTop: space.md, minWidth: 160 },
}));
