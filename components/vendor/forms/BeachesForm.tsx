import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Chip,
  ChipRow,
  ErrorState,
  Field,
  FieldError,
  Notice,
  SkeletonRows,
  Text,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import { textProblem } from "@/domain/text";
import { useBeaches } from "@/hooks/beaches";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { FormPage, type FormProps } from "./FormPage";

const pointLabel = (beach: string) => `Where to meet at ${beach}`;

export function BeachesForm({ profile, flow }: FormProps) {
  const update = useUpdateProfile({ inlineError: true });
  const { data: beaches, error, refetch } = useBeaches();
  const [beachIds, setBeachIds] = useState(profile.beachIds);
  const [points, setPoints] = useState(profile.meetingPoints);

  const pointAt = (id: string) => points[id] ?? "";
  const pointProblem = (id: string) => textProblem(pointAt(id), MAX_LENGTH.meetingPoint);
  const noneChosen = beachIds.length === 0 ? "Choose at least one beach." : undefined;
  const changed =
    beachIds.length !== profile.beachIds.length ||
    beachIds.some(
      (id) =>
        !profile.beachIds.includes(id) || pointAt(id).trim() !== (profile.meetingPoints[id] ?? ""),
    );
  const toggle = (id: string) =>
    setBeachIds(beachIds.includes(id) ? beachIds.filter((each) => each !== id) : [...beachIds, id]);
  const save = () =>
    update.mutateAsync({
      beachIds,
      meetingPoints: Object.fromEntries(beachIds.map((id) => [id, pointAt(id)])),
    });

  const chosen = beaches?.filter(({ id }) => beachIds.includes(id)) ?? [];
  const problems = {
    Beaches: noneChosen,
    ...Object.fromEntries(chosen.map(({ id, name }) => [pointLabel(name), pointProblem(id)])),
  };
  const areas = [...new Set(beaches?.map((beach) => beach.area))];

  return (
    <FormPage
      flow={flow}
      title="Where do you work?"
      hint="Choose every beach you'll travel to. They run north to south."
      missing={profile.missing.includes("beaches")}
      draft={{ changed, problems, save }}
    >
      {({ tried }) => (
        <>
          {profile.beaches.length > 0 && (
            <Notice
              icon="map-pin"
              title="Your saved beaches"
              message={profile.beaches.map(({ name }) => name).join(" · ")}
            />
          )}
          {tried && noneChosen && <FieldError message={noneChosen} />}
          {!beaches && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />)}
          {areas.map((area) => {
            const here = beaches?.filter((beach) => beach.area === area) ?? [];
            return (
              <View key={area} style={styles.area}>
                <Text role="heading" aria-level={3} variant="smallStrong" color="muted">
                  {area}
                </Text>
                <ChipRow wrap label={area}>
                  {here.map(({ id, name }) => (
                    <Chip
                      key={id}
                      role="checkbox"
                      label={name}
                      selected={beachIds.includes(id)}
                      onPress={() => toggle(id)}
                    />
                  ))}
                </ChipRow>
                {chosen
                  .filter((beach) => beach.area === area)
                  .map(({ id, name }) => (
                    <View key={id} style={styles.point}>
                      <Field
                        label={pointLabel(name)}
                        hint="Optional. Only surfers who book you see it."
                        placeholder="By the main lifeguard tower"
                        value={pointAt(id)}
                        onChangeText={(text) => setPoints({ ...points, [id]: text })}
                        error={pointProblem(id)}
                      />
                    </View>
                  ))}
              </View>
            );
          })}
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  area: { marginBottom: -space.sm },
  point: { marginVertical: space.sm },
});
