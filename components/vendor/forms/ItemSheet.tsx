import { useState } from "react";
import { StyleSheet } from "react-native";
import { Picture } from "@/components/media/Picture";
import { Button, Field, Notice, Row, RowGroup, Sheet } from "@/components/ui";
import { radius } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import { textProblem } from "@/domain/text";
import type { PortfolioItem } from "@/domain/wire/vendors";
import { useOnline } from "@/hooks/connection";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { useChangeItem } from "@/hooks/portfolio";
import { errorMessage } from "@/utils/errors";

interface Props {
  item: PortfolioItem;
  isCover: boolean;
  onClose: () => void;
  onMove?: () => void;
  onDelete: () => void;
}

/** One portfolio item. However the sheet is closed, its caption is saved first. */
export function ItemSheet({ item, isCover, onClose, onMove, onDelete }: Props) {
  const offline = !useOnline();
  const change = useChangeItem({ inlineError: true });
  const setCover = useUpdateProfile({ inlineError: true });
  const [caption, setCaption] = useState(item.caption ?? "");
  const problem = textProblem(caption, MAX_LENGTH.caption);
  const failure = change.error ?? setCover.error;

  function close(then?: () => void) {
    const onSuccess = () => {
      onClose();
      then?.();
    };
    if (caption.trim() === (item.caption ?? "")) onSuccess();
    else if (!problem) change.mutate({ id: item.id, caption }, { onSuccess });
  }

  const footer = (
    <>
      {failure && <Notice tone="error" message={errorMessage(failure)} />}
      <Button label="Done" loading={change.isPending} onPress={close} />
      {(change.isError || problem) && (
        <Button variant="plain" label="Discard the new caption" onPress={onClose} />
      )}
    </>
  );

  return (
    <Sheet visible title={`Edit ${item.kind}`} onClose={() => close()} footer={footer}>
      <Picture media={item} size="display" contentFit="contain" style={styles.picture} />
      <Field
        multiline
        blurOnSubmit
        label="Caption"
        placeholder="Where and when was it?"
        value={caption}
        onChangeText={setCaption}
        limit={MAX_LENGTH.caption}
        error={problem}
        enterKeyHint="done"
        onSubmitEditing={() => close()}
        style={styles.caption}
      />
      <RowGroup>
        {isCover ? (
          <Row icon="check" title="This is your cover" />
        ) : (
          <Row
            icon="star"
            title="Use as cover"
            disabled={offline || setCover.isPending}
            onPress={() => setCover.mutate({ coverId: item.id })}
          />
        )}
        {onMove && (
          <Row icon="move" title="Move" disabled={offline} onPress={() => close(onMove)} />
        )}
        <Row
          destructive
          icon="trash-2"
          title="Delete"
          disabled={offline}
          onPress={() => close(onDelete)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.card },
  caption: { minHeight: 72 },
});
