takeaway: A thundercloud is built by warm, damp air rushing upwards, and usually dies within an hour because its own rain drives cold air down and cuts off the supply.
keywords: [thunderstorm, thunder, lightning, storm, cumulonimbus, updraught, hail, anvil, counting seconds]
steps:
  cold-gust:
    title: The cold breath
    icon: cloud-with-lightning
    text: On a hot, sticky afternoon the sky darkens. Just before the rain, a gust of surprisingly cold wind sweeps past. It is hot for hundreds of kilometres around. Where has that air come from?
    reveal: From **several kilometres overhead**. It has just fallen out of the cloud.
  stages:
    text: A storm begins as an **updraught** of warm, damp air. Condensing vapour releases heat, which drives it higher, until it flattens out over 10 km up. Then rain and ice begin to fall. They drag air with them and chill it by evaporating, making a **downdraught**.
    figure:
      alt: A growing cloud has only rising air. A mature storm has a flat top, with rising air beside falling rain and cold air. In a dying storm, cold air covers the ground and only sinking air remains.
      drawing:
        height: 220
        sliders:
          stage: { label: Stage, stages: [Growing, Mature, Dying], value: 1 }
        svg: |
          <rect x=0 y=0 w=320 h=220 fill=#9cc9ea/><rect x=0 y=206 w=320 h=14 fill=#6aa84f/>
          <path d="M116 160Q100 142 120 130Q112 106 132 98Q132 70 158 70Q186 68 186 96Q206 104 198 128Q220 142 204 160Z" fill=white if="stage == 0"/>
          <path d="M96 160Q78 142 100 126Q88 102 110 90Q104 66 118 54Q108 36 62 26Q170 2 298 22Q224 40 214 58Q230 76 220 94Q240 108 228 128Q246 146 230 160Z" fill=#dde3ea if="stage == 1"/>
          <path d="M126 150Q116 120 136 100Q140 50 44 30Q170 4 308 26Q196 50 194 100Q210 124 200 150Z" fill=#dde3ea opacity=0.8 if="stage == 2"/>
          <path d="M{stage == 1 ? 140 : 20} 206q0 -22 30 -22H{stage == 1 ? 236 : 270}q30 0 30 22Z" fill=#3f83c0 opacity=0.7 if="stage > 0"/>
          <repeat n={stage == 1 ? 8 : 4}><path d="M{stage == 1 ? 174+i*7 : 140+i*15} 160v26" stroke=#1c3f6e sw=1.2 dashed if="stage > 0"/></repeat>
          <g if="stage < 2"><arrow d="M40 196Q{stage == 0 ? 160 : 138} 204 {stage == 0 ? 158 : 138} {stage == 0 ? 92 : 50}" stroke=#c8380f sw=4/><text x=48 y=180 fill=black bold>Warm air</text></g>
          <g if="stage > 0"><arrow from={stage == 1 ? 196 : 164},84 to={stage == 1 ? 196 : 164},156 stroke=#1c4f9e sw=4/><text x={stage == 1 ? 204 : 160} y=196 fill=white bold>Cold air</text></g>
          <path d="M168 96l-10 22h10l-10 26" fill=none stroke=#e0a100 sw=3 if="stage == 1"/>
  dies:
    tap: Why does an ordinary thunderstorm fade after less than an hour?
    figure: stages
    answer: Its own cold air spreads out and blocks the warm air
    wrong:
      Lightning uses up all the energy stored in the cloud: Lightning is a side effect, and takes a tiny share of the energy.
      The whole region has run out of warm, damp air: There is plenty nearby. New storms often spring up next to the old one.
      The cloud rises so high that it escapes into space: It stops at a layer of stable air, which is why its top is flat.
    hint: What has happened to the red arrow in the last stage?
    why: The downdraught pools on the ground and smothers the updraught. If strong winds aloft carry the rain clear of the rising air, a storm can last for hours.
  hour:
    timeline: Order the life of one thundercloud.
    answer:
      A bubble of warm air leaves the ground: 0 min
      A white tower grows, with no rain yet: 15 min
      Heavy rain and a cold gust hit the ground: 30 min
      Only light rain and a flat icy top remain: 55 min
    hint: Air must go up before water can come down.
    why: First there is only an updraught, then an updraught beside a downdraught, and finally only sinking air. The times are examples.
  lightning:
    text: In the updraught, tiny ice crystals bump against soft hail and exchange electric charge. The light crystals carry positive charge to the top, while the heavier hail keeps negative charge lower down. When enough builds up, a giant spark jumps. It heats the air to nearly 30,000 °C, and the air's sudden expansion is **thunder**.
    figure:
      alt: A thundercloud has positive charge at the top and negative charge lower down. One spark joins the two, and another joins the cloud to a tree.
      drawing:
        height: 190
        svg: |
          <rect x=0 y=0 w=320 h=190 fill=#27324a/><rect x=0 y=178 w=320 h=12 fill=#3f6b3a/>
          <path d="M92 118Q74 102 96 88Q88 66 112 54Q104 32 56 22Q170 0 290 20Q222 34 214 54Q236 66 226 86Q246 104 230 118Z" fill=#8793a6/>
          <repeat n=5><path d="M{114+i*22} 28h10m-5 -5v10" stroke=#8f1408 sw=2.5/><path d="M{112+i*22} 102h11" stroke=#0c2c6e sw=3/></repeat>
          <path d="M152 40l-8 18l12 8l-8 26M196 112l10 14l-6 8l20 16" fill=none stroke=#ffe066 sw=3/><icon name=deciduous-tree x=222 y=164 size=30/>
          <g fill=white size=12><text x=44 y=48>Ice crystals</text><text x=42 y=104>Soft hail</text></g>
  counting:
    estimate: Light arrives almost instantly, but sound takes 3 seconds to travel a kilometre. You count 12 seconds from flash to thunder. How far away was the lightning?
    answer: 4
    unit: km
    tolerance: 0.05
    hint: How many lots of three seconds did you count?
    why: 12 ÷ 3 = 4 km. That is not a safe distance, because the next strike can land over 10 km from the last.
  approaching:
    gap: Thunder takes 3 seconds per kilometre. The delay after one flash is 24 seconds. Ten minutes later it is 9 seconds. The storm has come ___ km closer.
    answer: 5
    accept: [five]
    hint: Turn each delay into a distance.
    why: It was 8 km away and is now 3 km away. At that rate it will be overhead in about six minutes.
  shelter:
    text: If you can hear thunder, you are within range. Go into a building or a metal-roofed car, and wait for half an hour after the last rumble. Never shelter under a lone tree. Lightning favours tall things, and can jump from the trunk to you.
    icon: house
