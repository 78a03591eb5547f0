import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import type { MediaItem } from "@/components/media/item";
import { serverUrl } from "@/services/serverUrl";

const POSITION_POLL_MS = 100;

type Settings = Partial<Pick<VideoPlayer, "currentTime" | "playbackRate" | "muted" | "loop">>;

// A player is driven by assigning to it.
const adjust = (player: VideoPlayer, settings: Settings) => void Object.assign(player, settings);

/** A looping player for the item, empty while the item is a photo. */
export function useClip(item: MediaItem): VideoPlayer {
  // Links are signed anew on every read, and a new link would restart the clip.
  const [opened, setOpened] = useState(item);
  if (opened.mediaId !== item.mediaId) setOpened(item);
  return useVideoPlayer(opened.kind === "video" ? serverUrl(opened.url) : null, (player) =>
    adjust(player, { loop: true }),
  );
}

export function usePlayback(player: VideoPlayer) {
  const [status, setStatus] = useState(player.status);
  const [playing, setPlaying] = useState(false);
  const [position, setPosition] = useState(0);
  const [speed, setSpeed] = useState(1);
  const [muted, setMuted] = useState(false);

  useEffect(() => {
    let started = false;
    const startOnce = (now: VideoPlayer["status"]) => {
      if (started || now !== "readyToPlay") return;
      started = true;
      player.play();
    };
    const subscriptions = [
      player.addListener("playingChange", (event) => setPlaying(event.isPlaying)),
      player.addListener("statusChange", (event) => {
        setStatus(event.status);
        startOnce(event.status);
      }),
    ];
    startOnce(player.status);
    // Not `timeUpdate`: the web player never stops that timer.
    const poll = setInterval(() => setPosition(player.currentTime), POSITION_POLL_MS);
    return () => {
      clearInterval(poll);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [player]);

  return {
    status,
    playing,
    position,
    speed,
    muted,
    togglePlaying: () => (playing ? player.pause() : player.play()),
    seek(currentTime: number) {
      adjust(player, { currentTime });
      setPosition(currentTime);
    },
    changeSpeed(playbackRate: number) {
      adjust(player, { playbackRate });
      setSpeed(playbackRate);
      // iOS resumes when the rate is set, so every platform does.
      player.play();
    },
    async reload(url: string) {
      await player.replaceAsync(serverUrl(url));
      player.play();
    },
    toggleMuted() {
      adjust(player, { muted: !muted });
      setMuted(!muted);
    },
  };
}
