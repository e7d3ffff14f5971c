import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Illustration } from "@/components/illustrations/illustration";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import type { Article } from "../domain/article";

export function ArticleHeader({ article }: { readonly article: Article }): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.header, isShort && styles.row]}>
      <Illustration name={article.illustration} style={isShort && styles.smallIllustration} />
      <View style={isShort && styles.fill}>
        <AppText role="heading" variant="largeTitle">
          {article.title}
        </AppText>
        <AppText color="textSecondary">{article.summary}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center" },
  smallIllustration: { width: 200 },
  fill: { flex: 1 },
});
