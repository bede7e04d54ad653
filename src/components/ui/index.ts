export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Banner, ErrorBanner, OfflineBanner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { Chip, ChipGroup } from './Chip';
export { ConfirmSheet } from './ConfirmSheet';
export {
  ControlPanel,
  PanelButton,
  PanelHint,
  PanelMainButton,
} from './ControlPanel';
export { CueLamp } from './CueLamp';
export { FormField } from './FormField';
export { IconButton } from './IconButton';
export { LeaveGuard } from './LeaveGuard';
export { ListSheet, MAX_SHORT_LIST_LENGTH } from './ListSheet';
export { MenuSheet } from './MenuSheet';
export { OptionSection } from './OptionSection';
export { ProgressBar } from './ProgressBar';
export { PromptSheet } from './PromptSheet';
export { Row, ToggleRow } from './Row';
export { GroupItem, GroupTitle, RowGroup } from './RowGroup';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { Segments } from './Segments';
export { Sheet } from './Sheet';
export { SliderField } from './SliderField';
export { LoadingView, StatusView } from './StatusView';
export { TextField } from './TextField';
export { Touchable } from './Touchable';
