import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

const STORAGE_KEY = 'age-gate.v1';

type AgeAnswer = 'unanswered' | 'confirmed' | 'declined';

interface AgeGateState {
  answer: AgeAnswer;
  restoreAnswer: () => Promise<void>;
  confirmAge: () => Promise<void>;
  declineAge: () => Promise<void>;
  /** Asks the next person who signs in on this phone again. */
  resetAnswer: () => Promise<void>;
}

export function createAgeGateStore() {
  return createStore<AgeGateState>()((set) => {
    function saveAnswer(answer: AgeAnswer): Promise<void> {
      set({ answer });
      return AsyncStorage.setItem(STORAGE_KEY, answer);
    }

    return {
      answer: 'unanswered',
      async restoreAnswer() {
        const answer = await AsyncStorage.getItem(STORAGE_KEY);
        if (answer === 'confirmed' || answer === 'declined') set({ answer });
      },
      confirmAge: () => saveAnswer('confirmed'),
      declineAge: () => saveAnswer('declined'),
      resetAnswer: () => saveAnswer('unanswered'),
    };
  });
}

export type AgeGateStore = ReturnType<typeof createAgeGateStore>;
