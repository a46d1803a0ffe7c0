import type { Ref } from "react";
import { FlatList, Platform, type FlatListProps } from "react-native";
import { usePageStyles } from "../page/pageStyles";

interface PageListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** The scrolling body of a `Page` that has `isList`. */
export const PageList = <Item,>({ contentContainerStyle, ...props }: PageListProps<Item>) => {
  const styles = usePageStyles();
  return (
    <FlatList
      // So that a keyboard can scroll a list that holds only text.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
};
