import { report } from "@/stores/report";

export const useReport = () => report;
