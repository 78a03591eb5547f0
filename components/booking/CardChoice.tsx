import { View } from "react-native";
import { Button, Icon, Skeleton, Tap, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import type { PaymentMethods } from "@/hooks/paymentMethods";
import { makeStyles } from "@/hooks/theme";

interface Props {
  cards: PaymentMethods;
  disabled: boolean;
}

/** The surfer's cards. Without any, the sheet's main button is the way on. */
export function CardChoice({ cards: { query, chosen: chosenCard, choose, add }, disabled }: Props) {
  const styles = useStyles();
  if (query.isPending) return <Skeleton height={2 * size.control + space.sm} />;
  if (!query.data?.length) return null;

  return (
    <View>
      <View role="radiogroup" aria-label="Pay with" style={styles.list}>
        {query.data.map(({ token, label }) => {
          const chosen = token === chosenCard?.token;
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
        variant="plain"
        icon="plus"
        label="Add card"
        loading={add.isPending}
        disabled={disabled}
        onPress={add.mutate}
      />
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
