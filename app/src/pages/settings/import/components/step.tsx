import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../../../components/card/card";
import { Heading } from "../../../../components/text/text";
import { useImportStyles } from "../importPageStyles";

export const Step = ({ title, children }: { title: string; children: ReactNode }) => (
  <View style={useImportStyles().step}>
    <Heading>{title}</Heading>
    <Card>{children}</Card>
  </View>
);
