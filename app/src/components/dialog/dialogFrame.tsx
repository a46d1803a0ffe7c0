import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from "@react-navigation/native";
import { useContext, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Overlay } from "../../device/overlay";
import { describeError } from "../../helpers/describeError";
import { SignedInContext } from "../../state/account/useSignedIn";
import { DockContext } from "../banner/docking";
import { Button } from "../button/button";
import { Card } from "../card/card";
import { RevealContext } from "../page/reveal";
import { Heading, Text } from "../text/text";
import { useDialogStyles } from "./dialogStyles";

export interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** In place of Cancel, where there is nothing to cancel. */
  closeLabel?: string;
  /** Fields and buttons. Cancel is added below them. */
  children?: ReactNode;
}

/** A phone draws an overlay elsewhere in the tree, so this takes the screen's contexts there. */
const useWithContexts = (content: ReactNode) => (
  <SignedInContext value={useContext(SignedInContext)}>
    <NavigationContext value={useContext(NavigationContext)}>
      <NavigationRouteContext value={useContext(NavigationRouteContext)}>
        <PreventRemoveContext value={useContext(PreventRemoveContext)}>
          <RevealContext value={null}>
            <DockContext value={null}>{content}</DockContext>
          </RevealContext>
        </PreventRemoveContext>
      </NavigationRouteContext>
    </NavigationContext>
  </SignedInContext>
);

const Failure = ({ error }: FallbackProps) => {
  const { t } = useTranslation();
  return <Text role="alert">{describeError(t, error)}</Text>;
};

/** A dialog that closes with no question. Screens use `Dialog`. */
export const DialogFrame = ({ title, message, onClose, closeLabel, children }: DialogProps) => {
  const { t } = useTranslation();
  const styles = useDialogStyles();
  const content = useWithContexts(children);
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior={Platform.OS === "web" ? undefined : "padding"}
        style={styles.scrim}
      >
        <SafeAreaView style={styles.safeArea}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
            <Card style={styles.dialog}>
              <Heading kind="title">{title}</Heading>
              {message && <Text>{message}</Text>}
              <ErrorBoundary FallbackComponent={Failure}>{content}</ErrorBoundary>
              <Button kind="plain" label={closeLabel ?? t("common.cancel")} onPress={onClose} />
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
};
