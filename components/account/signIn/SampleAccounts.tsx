import { View } from "react-native";
import { typeIcons } from "@/components/browse/typeIcons";
import { Icon, Notice, Spinner, Tap, Text, type IconName } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { DEMO_CODE } from "@/domain/demo";
import { TYPE_LABELS, VENDOR_TYPES } from "@/domain/people";
import { useVerifyCode } from "@/hooks/signIn";
import { makeStyles } from "@/hooks/theme";
import { errorMessage } from "@/utils/errors";

const accounts: { name: string; label: string; icon: IconName }[] = [
  { name: "surfer", label: "Surfer", icon: "sunrise" },
  ...VENDOR_TYPES.map((type) => ({ name: type, label: TYPE_LABELS[type], icon: typeIcons[type] })),
  { name: "admin", label: "Admin", icon: "shield" },
];

/** The demo's ready-made accounts, each one tap away. */
export function SampleAccounts() {
  const styles = useStyles();
  const verify = useVerifyCode();
  return (
    <View style={styles.samples}>
      <Text variant="caption" color="muted" align="center">
        Or look around with a sample account
      </Text>
      <View style={styles.grid}>
        {accounts.map(({ name, label, icon }) => {
          const email = `${name}@example.com`;
          const busy = verify.isPending && verify.variables.email === email;
          return (
            <Tap
              key={name}
              aria-label={`Sample account: ${label}`}
              disabled={verify.isPending}
              onPress={() => verify.mutate({ email, code: DEMO_CODE })}
              style={styles.tile}
            >
              {busy ? <Spinner /> : <Icon name={icon} color="goldText" />}
              <Text variant="smallStrong">{label}</Text>
            </Tap>
          );
        })}
      </View>
      {verify.error && <Notice tone="error" message={errorMessage(verify.error)} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  samples: { gap: 12, marginTop: space.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    minWidth: 104,
    alignItems: "center",
    gap: 6,
    paddingVertical: 12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
