import type { ReactNode } from "react";

type RewardedAd = {
  /** Rejects if no ad can be had. */
  load: () => Promise<void>;
  show: () => Promise<"completed" | "dismissed" | "failed">;
};

type BannerAd = { render: () => ReactNode };

// No ad provider has been chosen. These local versions ship, and a provider would replace them.

export const rewardedAd: RewardedAd = { load: async () => {}, show: async () => "completed" };

export const bannerAd: BannerAd = { render: () => null };
