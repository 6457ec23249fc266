import { useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow, PlateChip, Text } from "@/components/ui";
import { PhotoThumb, useRecordPhotos } from "@/features/photos";
import type { ShownLine } from "@/features/sync";
import { useFormat } from "@/hooks";
import { dotted } from "@/lib/dotted";
import { layout, space, useTextScale } from "@/theme";
import { useLineWords } from "../hooks/use-line-words";
import { useMayOpen, useOpenLine } from "../hooks/use-open-line";
import { LineFigure, LineMarks, type FigureProps } from "./line-parts";

type RowProps = ComponentProps<typeof ListRow>;

/** What a row's padding, icon and words take before its end drops to a second line. */
const LEAST_FOR_WORDS = 190;

/** The thumbnail is a button, so it lies over the row's own: before the figure, or on the icon where room is short. */
function RowWithThumb({ thumb, trailing, ...row }: RowProps & { thumb: ReactNode }): ReactNode {
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [figureWidth, setFigureWidth] = useState(66);
  const roomy = rowWidth >= LEAST_FOR_WORDS * useTextScale() + layout.touch + figureWidth;
  return (
    <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <ListRow
        {...row}
        trailing={
          <View
            style={roomy && styles.afterThumb}
            onLayout={({ nativeEvent }) => setFigureWidth(nativeEvent.layout.width)}
          >
            {trailing}
          </View>
        }
      />
      <View style={[styles.thumb, roomy ? { right: space.lg + figureWidth + 2 } : styles.onIcon]}>{thumb}</View>
    </View>
  );
}

type Props = FigureProps &
  Partial<RowProps> & {
    line: ShownLine;
    /** For a list that has no day headings. */
    showDate?: boolean;
  };

/** One entry or transfer. A tap opens it, unless `onPress` says otherwise. */
export function LedgerRow({
  line,
  showDate,
  orderId,
  accountId,
  changeCents,
  balanceCents,
  ...rest
}: Props): ReactNode {
  const format = useFormat();
  const open = useOpenLine();
  const mayOpen = useMayOpen(line);
  const { icon, title, account, plate, orders } = useLineWords()(line);
  const record = { id: line.id, photoPaths: line.type === "transfer" ? [] : line.photoPaths };
  const hasPhotos = useRecordPhotos(record).length > 0;
  const time = format.time(line.occurredAt);
  const link = plate ? (
    <PlateChip plate={plate} />
  ) : (
    <Text variant="caption" color="muted">
      {orders}
    </Text>
  );

  const row: RowProps = {
    icon,
    title,
    tags: orderId ? null : link,
    subtitle: (
      <>
        <Text variant="caption" color="muted">
          {dotted(showDate ? `${format.relativeDay(line.day)} ${time}` : time, account)}
        </Text>
        <LineMarks line={line} />
        {line.note ? (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.note}>
            {line.note}
          </Text>
        ) : null}
      </>
    ),
    trailing: <LineFigure {...{ line, orderId, accountId, changeCents, balanceCents }} />,
    onPress: mayOpen ? () => open(line) : undefined,
    ...rest,
  };
  return hasPhotos ? <RowWithThumb {...row} thumb={<PhotoThumb record={record} />} /> : <ListRow {...row} />;
}

const styles = StyleSheet.create({
  note: { width: "100%" },
  afterThumb: { marginLeft: layout.touch - space.sm },
  thumb: { position: "absolute", top: 0, bottom: 0, justifyContent: "center", pointerEvents: "box-none" },
  onIcon: { left: 10 },
});
