export { Divider } from "./divider";
export { Amount } from "./amount";
export { Avatar } from "./avatar";
export { Banner } from "./banner";
export { Button, IconButton, PillButton } from "./button";
export { Card, CardBand, CardNote, CardSlice } from "./card";
export { Chip, ChipRow, ChoiceChips, RemovableChip, type ChoiceProps } from "./chips";
export { confirm, ConfirmHost } from "./confirm";
export { DataTable } from "./data-table";
export { EmptyState } from "./empty-state";
export { ErrorBoundary, QuietBoundary } from "./error-boundary";
export { FilterChip } from "./filter-chip";
export { accountGlyphs, categoryGlyph, categoryGlyphs } from "./glyphs";
export { HeroCard, type HeroFigure } from "./hero-card";
export { Icon, type IconName } from "./icon";
export { ErrorLine, FieldFrame, Input, SelectBox, type InputProps } from "./input";
export { DetailRow, ListRow } from "./list-row";
export { Skeleton, Spinner } from "./loading";
export { MonthPicker } from "./month-picker";
export type { Option } from "./option";
export { OverflowMenu, type MenuItem } from "./overflow-menu";
export { PagedList } from "./paged-list";
export { PickerSheet, type PickerChoices } from "./picker-sheet";
export { ProgressBar, StepBar } from "./progress";
export { LookupsScreen, QueryScreen } from "./query-screen";
export { QueryState, type QueryLike } from "./query-state";
export { RadioGroup } from "./radio-group";
export { RangePicker } from "./range-picker";
export {
  everyRecord,
  useAccountOptions,
  useCategoryOption,
  useMemberOptions,
  useVehicleOptions,
} from "./record-options";
export { Screen, type ScreenProps } from "./screen";
export { useReportTypedIn, useScreenEdge } from "./screen-context";
export { SearchField } from "./search-field";
export { Segmented } from "./segmented";
export { Sheet } from "./sheet";
export { ShowAll } from "./show-all";
export { SplitView } from "./split-view";
export { Columns, Pair, Row, Stack } from "./stack";
export type { Column } from "./table-cell";
export { sortRows, type Sort } from "./table-layout";
export { PAGE_ROWS, TablePager } from "./table-pager";
export { Badge, IconTile, PlateChip, StatusBadge, type Tone } from "./tags";
export { Tap, type TapProps } from "./tap";
export { Text } from "./text";
export { toast } from "./toast";
export { CheckRow, RadioRow, SwitchRow } from "./toggle-rows";
export { useAfterDismiss } from "./use-after-dismiss";
export { Wordmark } from "./wordmark";
