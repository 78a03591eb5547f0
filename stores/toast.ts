import { create } from "zustand";

export interface Toast {
  message: string;
  tone: "success" | "error" | "info";
}

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

export const toast = (message: string, tone: Toast["tone"] = "success") =>
  useToast.setState({ shown: { message, tone } });

export const hideToast = () => useToast.setState({ shown: null });
