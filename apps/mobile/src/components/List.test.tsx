import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { pass } from "../../test/clock";
import { List } from "./List";

const listOf = (rows) => (
  <List
    data={rows}
    keyExtractor={String}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

test.each([[["c"]], [[]]])(
  "a row's size that arrives after the list has shrunk to %j does no harm",
  async (rest) => {
    render(listOf(["a", "b", "c"]));
    await pass();
    const { onLayout } = screen.root.find(
      ({ type, props }) => type === "View" && props.index === 2,
    ).props;
    screen.rerender(listOf(rest));
    await pass();
    expect(() =>
      onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } }),
    ).not.toThrow();
    expect(screen.queryAllByText(/./)).toHaveLength(rest.length);
  },
);
