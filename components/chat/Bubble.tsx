import { Pressable, View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { pressedOpacity, radius, space } from "@/constants/theme";
import { timeLabel } from "@/domain/wording";
import { makeStyles } from "@/hooks/theme";
import { ERASED } from "@/utils/chatWords";
import { PICTURE_WIDTH, SentPicture, UnsentPicture } from "./BubblePicture";
import { LinkedText } from "./LinkedText";
import { hasOptions, type MessageRow } from "./rows";
import { WithOptionsButton } from "./WithOptionsButton";

interface Props {
  row: MessageRow;
  peerName: string;
  tabStop: boolean;
  onOptions: (id: string) => void;
  onOpenPicture: (id: string) => void;
}

const deliveries = {
  sending: { label: "Sending…", icon: "clock", color: "muted" },
  sent: { label: "Sent", icon: "check", color: "muted" },
  read: { label: "Read", icon: "check-circle", color: "goldText" },
  failed: { label: "Failed. Tap to retry", icon: "alert-circle", color: "error" },
} as const;

const OPTIONS = [{ name: "longpress", label: "Message options" }];

export function Bubble({ row, peerName, tabStop, onOptions, onOpenPicture }: Props) {
  const styles = useStyles();
  const { id, body, erased, outgoing, delivery } = row;
  const own = delivery !== undefined;
  const image = erased ? null : row.stored?.image;
  const hasPicture = !!image || !!outgoing?.hasPicture;
  const showOptions = hasOptions(row) ? () => onOptions(id) : undefined;
  const onPress = outgoing ? showOptions : image ? () => onOpenPicture(id) : undefined;
  const content = erased ? ERASED : [hasPicture && "Photo", body].filter(Boolean).join(". ");
  const label = `${own ? "You" : peerName}: ${content}`;

  return (
    <View style={[own ? styles.ownSide : styles.peerSide, row.startsGroup && styles.apart]}>
      <WithOptionsButton own={own} label={label} tabStop={tabStop} onPress={showOptions}>
        <Pressable
          testID="message"
          role={onPress ? "button" : "group"}
          aria-label={label}
          tabIndex={onPress ? 0 : -1}
          accessibilityActions={showOptions && OPTIONS}
          onAccessibilityAction={showOptions}
          onPress={onPress}
          onLongPress={showOptions}
          style={({ pressed }) => [
            styles.bubble,
            own ? styles.own : styles.peer,
            !row.startsGroup && (own ? styles.ownJoined : styles.peerJoined),
            hasPicture && styles.pictured,
            erased && styles.erased,
            pressed && onPress && { opacity: pressedOpacity },
          ]}
        >
          {image && <SentPicture media={image} />}
          {outgoing?.hasPicture && <UnsentPicture message={outgoing} />}
          {(erased || body !== "") && (
            <View style={styles.words}>
              {erased ? (
                <Text color="muted">{ERASED}</Text>
              ) : (
                <LinkedText text={body} onGold={own} />
              )}
            </View>
          )}
        </Pressable>
      </WithOptionsButton>
      {row.endsGroup && <Footnote row={row} />}
    </View>
  );
}

function Footnote({ row: { at, delivery, stored, outgoing } }: { row: MessageRow }) {
  const styles = useStyles();
  const look = delivery && deliveries[delivery];
  return (
    <>
      <View accessible style={styles.footnote}>
        {stored && (
          <Text variant="small" color="muted">
            {timeLabel(at)}
          </Text>
        )}
        {look && (
          <View style={styles.delivery}>
            <Icon name={look.icon} size={12} color={look.color} />
            <Text variant="small" color={look.color}>
              {look.label}
            </Text>
          </View>
        )}
      </View>
      {outgoing?.failure && (
        <Text role="alert" variant="small" color="error" align="right" style={styles.reason}>
          {outgoing.failure}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  ownSide: { alignItems: "flex-end", paddingTop: 2 },
  peerSide: { alignItems: "flex-start", paddingTop: 2 },
  apart: { paddingTop: space.sm },
  bubble: { maxWidth: "80%", borderRadius: radius.panel, overflow: "hidden", cursor: "auto" },
  own: { backgroundColor: palette.gold, borderBottomRightRadius: radius.xs },
  peer: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderBottomLeftRadius: radius.xs,
  },
  ownJoined: { borderTopRightRadius: radius.xs },
  peerJoined: { borderTopLeftRadius: radius.xs },
  pictured: { width: PICTURE_WIDTH, maxWidth: "100%", borderWidth: 0, cursor: "pointer" },
  erased: { backgroundColor: palette.inset, borderWidth: 0 },
  words: { paddingHorizontal: 14, paddingVertical: 9 },
  footnote: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.xs, paddingTop: 3 },
  delivery: { flexDirection: "row", alignItems: "center", gap: 3 },
  reason: { maxWidth: "80%", paddingHorizontal: space.xs },
}));
