import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { ScrollView, View } from "react-native";
import { Button, IconButton, SegmentedControl } from "../../../components";
import { useT } from "../../../i18n";
import {
  canClose,
  closeShape,
  newDrawing,
  TOOLS,
  undo,
  type Drawing,
} from "../../../map/drawing";
import { RADIUS, SPACE, themedStyles } from "../../../theme";
import { closeTool, editDrawing, startTool } from "../mapState";
import { ToolResult } from "./ToolResult";
import { RAISED } from "../raised";

export function ToolCard({ drawing }: { drawing: Drawing }) {
  const t = useT();
  const styles = useStyles();
  const isEmpty = drawing.vertices.length === 0;
  return (
    <View role="region" aria-label={t("map.measure")} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <SegmentedControl
            label={t("map.tool.label")}
            options={TOOLS.map((value) => ({
              value,
              label: t(`map.tool.${value}`),
            }))}
            value={drawing.tool}
            onChange={startTool}
          />
        </View>
        <IconButton icon={X} label={t("common.close")} onPress={closeTool} />
      </View>
      <ScrollView
        aria-live="polite"
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.result}
      >
        <ToolResult drawing={drawing} />
      </ScrollView>
      <View style={[styles.row, styles.actions]}>
        <Button
          variant="plain"
          icon={Undo2}
          label={t("common.undo")}
          disabled={isEmpty}
          onPress={() => editDrawing(undo)}
        />
        <Button
          variant="plain"
          icon={Trash}
          label={t("common.clear")}
          disabled={isEmpty}
          onPress={() => editDrawing(({ tool }) => newDrawing(tool))}
        />
        <View style={styles.grow} />
        {canClose(drawing) && (
          <Button
            label={t("map.tool.finish")}
            onPress={() => editDrawing(closeShape)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...RAISED,
    flex: 1,
    maxWidth: 400,
    maxHeight: "100%",
    padding: SPACE.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  actions: { flexWrap: "wrap" },
  grow: { flex: 1 },
  // On a phone it would stretch the card over the map.
  scroller: { flexGrow: 0 },
  result: {
    minHeight: 64,
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.sm,
  },
}));
