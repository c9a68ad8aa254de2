import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { IconButton } from '@/components/ui/icon-button';

import type { Playback } from './use-playback';

export function PlayButton({ playback }: { playback: Playback }) {
  return (
    <IconButton
      variant="raised"
      iconSize={20}
      icon={playback.isPaused ? Play : Pause}
      label={playback.isPaused ? 'Play' : 'Pause'}
      onPress={playback.togglePaused}
    />
  );
}

export function MuteButton({ playback }: { playback: Playback }) {
  return (
    <IconButton
      variant="raised"
      iconSize={20}
      icon={playback.isMuted ? VolumeX : Volume2}
      label={playback.isMuted ? 'Unmute' : 'Mute'}
      onPress={playback.toggleMuted}
    />
  );
}
