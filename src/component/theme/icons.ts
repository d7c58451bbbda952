import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Box from 'lucide-react-native/icons/box';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Disc from 'lucide-react-native/icons/disc';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Headphones from 'lucide-react-native/icons/headphones';
import Headset from 'lucide-react-native/icons/headset';
import Info from 'lucide-react-native/icons/info';
import Joystick from 'lucide-react-native/icons/joystick';
import Laptop from 'lucide-react-native/icons/laptop';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Rows3 from 'lucide-react-native/icons/rows-3';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Speaker from 'lucide-react-native/icons/speaker';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';

import type { DeviceCategory } from '../../types/catalogue';
import type { RouteKind } from '../../utils/deviceText/describeRoutes';

export type IconComponent = LucideIcon;

export const STATUS_ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleX,
};
export type StatusTone = keyof typeof STATUS_ICONS;

export const DIRECTION_ICONS = { in: LogIn, out: LogOut, bidi: ArrowLeftRight };

export const ROUTE_ICONS: Record<RouteKind, IconComponent> = {
  matrix: Grid3x3,
  mesh: Network,
  fixed: ArrowRight,
  twoWay: ArrowLeftRight,
  convert: Repeat2,
};

export const CATEGORY_ICONS: Record<DeviceCategory, IconComponent> = {
  camera: Video,
  monitor: Monitor,
  router: Grid3x3,
  switcher: SlidersHorizontal,
  recorder: Disc,
  converter: ArrowRightLeft,
  distributionAmplifier: Split,
  videoProcessor: Cpu,
  streaming: RadioTower,
  sync: Clock,
  microphone: Mic,
  wireless: Radio,
  audioMixer: SlidersVertical,
  stageBox: Box,
  audioInterface: AudioLines,
  audioProcessor: AudioWaveform,
  audioMonitor: Headphones,
  amplifier: Gauge,
  loudspeaker: Speaker,
  intercom: Headset,
  network: Network,
  computer: Laptop,
  storage: HardDrive,
  control: Joystick,
  patchPanel: Rows3,
  power: PlugZap,
  accessory: Puzzle,
};
