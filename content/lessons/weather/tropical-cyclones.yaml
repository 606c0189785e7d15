takeaway: A hurricane is an engine fuelled by vapour from warm sea, so it strengthens over warm water and fades over land or cool water.
keywords: [hurricane, typhoon, cyclone, tropical storm, eye, storm surge, warm ocean, wind, landfall]
steps:
  calm:
    title: The false ending
    icon: cyclone
    text: For hours the wind has screamed. Then within minutes it drops, and the Sun comes out. Is it safe to go and inspect the damage?
    reveal: "**No.** You may be in the **eye**, the calm centre of a hurricane, with the other half of the storm about to arrive."
  engine:
    text: Hurricanes, typhoons and cyclones are the same thing in different oceans. Air spirals in over warm sea, gathering vapour. It rises in a ring of clouds, the **eyewall**, where the vapour condenses and releases heat. That lowers the pressure at the centre, which draws in faster wind, which gathers more vapour.
    figure:
      alt: A slice through a hurricane. Air flows in along the sea from both sides, rises in tall clouds around a clear eye and spreads out at the top. Air sinks gently in the eye.
      drawing:
        height: 190
        svg: |
          <rect x=0 y=0 w=320 h=190 fill=#9cc9ea/><rect x=0 y=164 w=320 h=26 fill=#1f7fa8/>
          <repeat n=2><g transform="translate(160 0) scale({2*i-1} 1)">
            <path d="M14 142Q14 80 30 30Q90 14 156 34Q100 52 70 60Q62 100 66 142ZM78 142Q72 110 84 92Q94 78 104 94Q114 116 108 142ZM120 142Q116 120 130 112Q146 118 142 142Z" fill=#f1f4f8/>
            <arrow d="M152 154H58Q34 154 36 120L44 62Q48 40 76 38H124" stroke=#c8380f sw=3/>
          </g></repeat>
          <arrow from=160,52 to=160,110 stroke=#1c4f9e sw=1.5/><text x=160 y=36 fill=black bold>Eye</text><text x=160 y=177 fill=white bold>Warm sea</text>
  loop:
    sort: The wind in a young hurricane picks up a little. Order the steps that make it stronger still.
    answer: [More water evaporates from the sea, More vapour condenses in the clouds, The centre warms and its pressure falls, Air rushes in faster]
    hint: Follow the water from the sea to the cloud.
    why: The last step causes the first again. This loop can turn a cluster of thunderstorms into a major hurricane in a few days.
  ingredients:
    text: The engine usually needs sea warmer than about **26 °C**. It also needs spin, which comes from the turning of the Earth. That effect vanishes at the equator, so storms almost never form within 5 degrees of it. Warm the sea under this one.
    figure:
      alt: A storm from above. Below 26 °C it is a few loose clouds. Over warmer sea it winds into a tight spiral, and from 28 °C it has a clear eye.
      caption: A sketch, with all other conditions favourable.
      drawing:
        height: 190
        sliders:
          seaTemperature: { label: Sea temperature, min: 23, max: 31, step: 1, value: 29, unit: °C }
        let: { strength: "clamp((seaTemperature-25)/6, 0, 1)" }
        readouts: { Storm: "{seaTemperature < 26 ? 'falls apart' : seaTemperature < 28 ? 'holds together' : 'can grow fierce'}" }
        svg: |
          <rect x=0 y=0 w=320 h=190 rx=10 fill=#1f5f98/>
          <repeat n=5 as=arm><repeat n=20><circle cx={160+(18+i*3.6)*cos(arm*1.257+i*(0.06+0.13*strength))} cy={95+(18+i*3.6)*sin(arm*1.257+i*(0.06+0.13*strength))} r={(6+12*strength)*(1-i/24)+2*noise(i+arm*20)} fill=white opacity=0.85 if="strength > 0 or noise(i*3+arm*70) > 0.65"/></repeat></repeat>
          <circle cx=160 cy=95 r=16 fill=white if="strength > 0"/><circle cx=160 cy=95 r=6 fill=#1f5f98 if="seaTemperature > 27"/>
  wake:
    tap: A hurricane stalls for two days. Its waves stir up deep water, and the sea surface beneath it goes from 29 °C to 24 °C. What happens to the storm?
    figure: ingredients
    answer: It weakens, as its fuel supply drops
    wrong:
      It strengthens, as it has had time to gather energy: It cannot store much. It needs a constant flow of vapour.
      It strengthens, as cold water makes more cloud: Cooler water gives off less vapour.
      It stays the same, as only land can weaken it: Land weakens a storm mainly by cutting off vapour, and cool sea does that too.
    hint: Try both temperatures on the slider.
    why: A slow storm can chill its own patch of ocean. The fiercest ones pass over water that is warm to a great depth.
  where:
    match: Match each place to its experience of tropical cyclones.
    answer:
      "Philippines: 13° north, sea at 29 °C": Struck several times a year
      "Singapore: 1° north, sea at 29 °C": Spared, for lack of spin
      "Namibia: 23° south, sea at 17 °C": Spared, for lack of fuel
    hint: A storm needs both ingredients.
    why: Only the Philippines has warm sea and enough distance from the equator. A cold current protects Namibia, although it reaches into the tropics.
  push:
    gap: The push of wind on a wall depends on its speed multiplied by itself. A 240 km/h hurricane pushes ___ times as hard as an 80 km/h gale.
    answer: 9
    accept: [nine]
    hint: First find how many times faster it is.
    why: It is 3 times as fast, and 3 × 3 = 9. A modest rise in wind speed means a great deal more damage.
  surge:
    text: Yet water kills far more people than wind. The storm drives the sea ashore as a **storm surge**, sometimes over 5 m deep. And even after its winds have faded inland, it can drop a year's rain in a few days.
    icon: water-wave
  flood:
    estimate: A 4 m storm surge arrives on top of a high tide that is 1.5 m above average sea level. How deep is the water in a street 3 m above average sea level?
    answer: 2.5
    unit: m
    tolerance: 0.05
    hint: Add the two rises, then allow for the height of the street.
    why: 4 + 1.5 − 3 = 2.5 m, up to the ceiling, with waves on top. This is why people on low coasts are told to leave, however strong their houses are.
