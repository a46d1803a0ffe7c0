import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Platform, ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { DockContext } from "../banner/docking";
import { Button } from "../button/button";
import { Card } from "../card/card";
import { RevealContext } from "../page/reveal";
import { Heading, Text } from "../text/text";
import { useDialogStyles } from "./dialogStyles";

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** In place of Cancel, where there is nothing to cancel. */
  closeLabel?: string;
  /** Fields and buttons. Cancel is added below them. */
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export const Dialog = ({ title, message, onClose, closeLabel, children }: DialogProps) => {
  const { t } = useTranslation();
  const styles = useDialogStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior={Platform.OS === "web" ? undefined : "padding"}
        style={styles.scrim}
      >
        <SafeAreaView style={styles.safeArea}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
            <Card style={styles.dialog}>
              <Heading kind="title">{title}</Heading>
              {message && <Text>{message}</Text>}
              <RevealContext value={null}>
                <DockContext value={null}>{children}</DockContext>
              </RevealContext>
              <Button kind="plain" label={closeLabel ?? t("common.cancel")} onPress={onClose} />
            </Card>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
};
