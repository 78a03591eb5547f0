import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { keptOnStage, projected, type Size } from "./geometry";

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;
const DECIDING_DISTANCE = 4;
const CLOSE_DISTANCE = 160;
const EDGE_RESISTANCE = 0.3;
const glide = { duration: 220 };

export type Zoom = Record<"scale" | "shiftX" | "shiftY", SharedValue<number>>;

interface Options {
  index: number;
  count: number;
  stage: Size;
  /** The current item's size on the stage, before any zoom. */
  content: Size;
  onIndex: (index: number) => void;
  onTap: () => void;
  onClose: () => void;
}

/** A drag turns the page, closes the viewer or, when zoomed in, moves the picture. */
export function useStageGestures(options: Options) {
  const { index, count, stage, content, onIndex, onTap, onClose } = options;
  const page = useSharedValue(index);
  const drop = useSharedValue(0);
  const zoom = useSharedValue(1);
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);
  const drag = useSharedValue<"undecided" | "page" | "close" | "move">("undecided");

  useEffect(() => {
    page.set(withTiming(index, glide));
    zoom.set(1);
    shiftX.set(0);
    shiftY.set(0);
  }, [index, page, zoom, shiftX, shiftY]);

  /** The shift that keeps the point (x, y) of the stage still while the zoom becomes `next`. */
  const shiftAround = (x: number, y: number, next: number) => {
    "worklet";
    const along = (point: number, shift: number, length: number, stageLength: number) => {
      const offset = point - stageLength / 2;
      return keptOnStage(
        offset - ((offset - shift) * next) / zoom.get(),
        length * next,
        stageLength,
      );
    };
    return {
      x: along(x, shiftX.get(), content.width, stage.width),
      y: along(y, shiftY.get(), content.height, stage.height),
    };
  };

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const next = Math.min(MAX_ZOOM, Math.max(1, zoom.get() * scaleChange));
    const { x, y } = shiftAround(focalX, focalY, next);
    zoom.set(next);
    shiftX.set(x);
    shiftY.set(y);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(20)
    .onStart((tap) => {
      const next = zoom.get() > 1 ? 1 : TAP_ZOOM;
      const { x, y } = shiftAround(tap.x, tap.y, next);
      zoom.set(withTiming(next, glide));
      shiftX.set(withTiming(x, glide));
      shiftY.set(withTiming(y, glide));
    });

  const singleTap = Gesture.Tap()
    .maxDistance(10)
    .onStart(() => scheduleOnRN(onTap));

  const pan = Gesture.Pan()
    .withTestId("viewer-drag")
    .averageTouches(true)
    .onStart(() => drag.set("undecided"))
    .onChange(({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
      if (zoom.get() > 1 || numberOfPointers > 1) drag.set("move");
      if (
        drag.get() === "undecided" &&
        Math.hypot(translationX, translationY) > DECIDING_DISTANCE
      ) {
        drag.set(Math.abs(translationX) >= Math.abs(translationY) ? "page" : "close");
      }
      if (drag.get() === "move") {
        shiftX.set(keptOnStage(shiftX.get() + changeX, content.width * zoom.get(), stage.width));
        shiftY.set(keptOnStage(shiftY.get() + changeY, content.height * zoom.get(), stage.height));
      } else if (drag.get() === "close") {
        drop.set(translationY);
      } else if (drag.get() === "page") {
        const pastEnd = translationX > 0 ? index === 0 : index === count - 1;
        page.set(index - (translationX * (pastEnd ? EDGE_RESISTANCE : 1)) / stage.width);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, completed) => {
      const kind = completed ? drag.get() : "move";
      if (kind === "close" && Math.abs(projected(translationY, velocityY)) > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
        return;
      }
      const reach = kind === "page" ? projected(translationX, velocityX) : 0;
      const turn = Math.abs(reach) > Math.min(stage.width / 3, 160) ? -Math.sign(reach) : 0;
      const next = Math.min(count - 1, Math.max(0, index + turn));
      drop.set(withTiming(0, glide));
      page.set(withTiming(next, glide));
      if (next !== index) scheduleOnRN(onIndex, next);
    });

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    stripStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -page.get() * stage.width }, { translateY: drop.get() }],
    })),
    zoom: { scale: zoom, shiftX, shiftY } satisfies Zoom,
    backdropStyle: useAnimatedStyle(() => ({
      opacity: Math.max(0.3, 1 - Math.abs(drop.get()) / stage.height),
    })),
  };
}
