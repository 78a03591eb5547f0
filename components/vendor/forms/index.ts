import type { ComponentType } from "react";
import type { ProfilePart } from "@/domain/completeness";
import { AboutForm } from "./AboutForm";
import { BeachesForm } from "./BeachesForm";
import type { FormProps } from "./FormPage";
import { HoursForm } from "./HoursForm";
import { PayoutsForm } from "./PayoutsForm";
import { PortfolioForm } from "./PortfolioForm";
import { RateForm } from "./RateForm";
import { ServiceForm } from "./ServiceForm";

export const FORMS: Record<ProfilePart, ComponentType<FormProps>> = {
  type: ServiceForm,
  bio: AboutForm,
  rate: RateForm,
  beaches: BeachesForm,
  portfolio: PortfolioForm,
  availability: HoursForm,
  payouts: PayoutsForm,
};
