import { FONTS, RADIUS, SPACE, TOUCH_TARGET, themedStyles } from "../theme";

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    borderWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
