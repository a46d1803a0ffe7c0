import type { Language } from "./languages";
import type { PainArea } from "./pain";

// prettier-ignore
export const PAIN_WORDS: Record<Language, Record<PainArea, string>> = {
  en: {
    knee: "Knee", knee_left: "Left knee", knee_right: "Right knee",
    ankle: "Ankle", ankle_left: "Left ankle", ankle_right: "Right ankle",
    foot: "Foot", foot_left: "Left foot", foot_right: "Right foot",
    calf: "Calf", calf_left: "Left calf", calf_right: "Right calf",
    hamstring: "Hamstring", hamstring_left: "Left hamstring", hamstring_right: "Right hamstring",
    thigh: "Thigh", thigh_left: "Left thigh", thigh_right: "Right thigh",
    groin: "Groin", groin_left: "Left groin", groin_right: "Right groin",
    hip: "Hip", hip_left: "Left hip", hip_right: "Right hip",
    shoulder: "Shoulder", shoulder_left: "Left shoulder", shoulder_right: "Right shoulder",
    shin: "Shin", shin_left: "Left shin", shin_right: "Right shin",
    heel: "Heel", heel_left: "Left heel", heel_right: "Right heel",
    arm: "Arm", arm_left: "Left arm", arm_right: "Right arm",
    elbow: "Elbow", elbow_left: "Left elbow", elbow_right: "Right elbow",
    wrist: "Wrist", wrist_left: "Left wrist", wrist_right: "Right wrist",
    hand: "Hand", hand_left: "Left hand", hand_right: "Right hand",
    back: "Lower back", neck: "Neck", head: "Head", chest: "Chest",
  },
  pt: {
    knee: "Joelho", knee_left: "Joelho esquerdo", knee_right: "Joelho direito",
    ankle: "Tornozelo", ankle_left: "Tornozelo esquerdo", ankle_right: "Tornozelo direito",
    foot: "Pé", foot_left: "Pé esquerdo", foot_right: "Pé direito",
    calf: "Panturrilha", calf_left: "Panturrilha esquerda", calf_right: "Panturrilha direita",
    hamstring: "Posterior", hamstring_left: "Posterior da coxa esquerda", hamstring_right: "Posterior da coxa direita",
    thigh: "Coxa", thigh_left: "Coxa esquerda", thigh_right: "Coxa direita",
    groin: "Virilha", groin_left: "Virilha esquerda", groin_right: "Virilha direita",
    hip: "Quadril", hip_left: "Quadril esquerdo", hip_right: "Quadril direito",
    shoulder: "Ombro", shoulder_left: "Ombro esquerdo", shoulder_right: "Ombro direito",
    shin: "Canela", shin_left: "Canela esquerda", shin_right: "Canela direita",
    heel: "Calcanhar", heel_left: "Calcanhar esquerdo", heel_right: "Calcanhar direito",
    arm: "Braço", arm_left: "Braço esquerdo", arm_right: "Braço direito",
    elbow: "Cotovelo", elbow_left: "Cotovelo esquerdo", elbow_right: "Cotovelo direito",
    wrist: "Punho", wrist_left: "Punho esquerdo", wrist_right: "Punho direito",
    hand: "Mão", hand_left: "Mão esquerda", hand_right: "Mão direita",
    back: "Lombar", neck: "Pescoço", head: "Cabeça", chest: "Peito",
  },
};
