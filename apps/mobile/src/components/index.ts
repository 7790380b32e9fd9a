/** The kit. */
export { BarButton } from './buttons/BarButton';
export { Button } from './buttons/Button';
export { IconButton } from './buttons/IconButton';
export { Springy } from './buttons/Springy';
export { Badge, Chip, ChipStrip } from './choices/Chip';
export { Segments } from './choices/Segments';
export { StatusBadge, StatusPicker } from './choices/StatusPicker';
export { Tabs } from './choices/Tabs';
export { Toggle } from './choices/Toggle';
export { guarded } from './DoubleTapGuard';
export { FormFrame } from './forms/FormFrame';
export { Input, type InputHandle } from './forms/Input';
export { SearchField } from './forms/SearchField';
export { SearchHeader } from './forms/SearchHeader';
export { Field, TextField } from './forms/TextField';
export { useLeaveGuard } from './forms/useLeaveGuard';
export { Glyph } from './Glyph';
export { Divider } from './layout/Divider';
export { Footer } from './layout/Footer';
export { Screen } from './layout/Screen';
export { HeldList } from './lists/HeldList';
export { List } from './lists/List';
export { ResultList } from './lists/ResultList';
export { SlotItems, useSlots, type Slot } from './lists/slots';
export { useSteadyRows } from './lists/steadyRows';
export { PhraseText } from './phrase/PhraseText';
export { LabelledMeter, Meter } from './progress/Meter';
export { Ring } from './progress/Ring';
export { StepMeter, type StepState } from './progress/StepMeter';
export { Row, RowGroup } from './rows/Row';
export { SwipeToRemove } from './rows/SwipeToRemove';
export { Tile, WordFrame, WordLines, WordRow } from './rows/WordRow';
export { MenuSheet, type MenuItem } from './sheet/MenuSheet';
export { MessageSheet } from './sheet/MessageSheet';
export { NameSheet } from './sheet/NameSheet';
export { SheetBody } from './sheet/SheetBody';
export { SheetButtons } from './sheet/SheetButtons';
export { SheetHost, useSheets } from './sheet/SheetHost';
export { useConfirm, useConfirmDeletion } from './sheet/useConfirm';
export { EmptyState } from './states/EmptyState';
export { Loaded, Loading, type Loadable } from './states/Loaded';
export { Notice } from './states/Notice';
export { TextGone } from './states/TextGone';
export { Text, type Tone } from './Text';
export {
  ToastHost,
  useCurrentToast,
  useClearOfToast,
  useShowToast,
} from './toast/ToastHost';
export { useIsShortScreen } from './useIsShortScreen';
