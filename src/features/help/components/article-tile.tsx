import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Illustration } from "@/components/illustrations/illustration";
import { Touchable } from "@/components/touchable";
import { RADII, SPACING } from "@/theme/tokens";
import type { Article } from "../domain/article";

interface ArticleTileProps {
  readonly article: Article;
  readonly onPress: () => void;
}

export function ArticleTile({ article, onPress }: ArticleTileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.fill}>
      <Card style={[styles.fill, styles.card]}>
        <Illustration name={article.illustration} style={styles.illustration} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{article.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {article.summary}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { padding: SPACING.xs },
  illustration: { borderRadius: RADII.field },
  text: { padding: SPACING.sm },
});
