import { View } from "react-native";
import { Button, Icon, Notice, Skeleton, Tap, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import type { usePaymentMethods } from "@/hooks/paymentMethods";
import { makeStyles } from "@/hooks/theme";
import { errorMessage } from "@/utils/errors";

interface Props {
  cards: ReturnType<typeof usePaymentMethods>;
  disabled: boolean;
}

export function CardChoice({ cards: { query, chosenToken, choose, add }, disabled }: Props) {
  const styles = useStyles();
  if (!query.data) {
    return query.error ? (
      <Notice tone="error" title="Your cards didn't load" message={errorMessage(query.error)}>
        <Button compact variant="secondary" label="Retry" onPress={query.refetch} />
      </Notice>
    ) : (
      <Skeleton height={2 * size.control + space.sm} />
    );
  }

  return (
    <View>
      <View role="radiogroup" aria-label="Pay with" style={styles.list}>
        {query.data.map(({ token, label }) => {
          const chosen = token === chosenToken;
          return (
            <Tap
              key={token}
              role="radio"
              aria-checked={chosen}
              aria-label={label}
              disabled={disabled}
              onPress={() => choose(token)}
              style={[styles.card, chosen && styles.chosen]}
            >
              <Icon name="credit-card" size={18} color={chosen ? "goldText" : "muted"} />
              <Text variant={chosen ? "captionStrong" : "caption"} style={styles.label}>
                {label}
              </Text>
              <View style={[styles.radio, chosen && styles.radioOn]} />
            </Tap>
          );
        })}
      </View>
      <Button
        compact
        needsNetwork
        variant={query.data.length > 0 ? "plain" : "secondary"}
        icon="plus"
        label="Add card"
        loading={add.isPending}
        disabled={disabled}
        onPress={add.mutate}
      />
      {add.error && <Notice tone="error" message={errorMessage(add.error)} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  list: { gap: space.sm },
  card: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.border,
  },
  chosen: { borderColor: palette.gold, backgroundColor: palette.goldWash },
  label: { flex: 1 },
  radio: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: palette.muted,
  },
  radioOn: { borderWidth: 6, borderColor: palette.goldText },
}));
