takeaway: Insulin moves spare sugar from your blood into storage and glucagon brings it back out, so the level stays nearly steady.
keywords: [insulin, blood sugar, glucose, diabetes, pancreas, hormone, glucagon, liver, feedback]
steps:
  one-teaspoon:
    title: How sweet is your blood?
    text: Your brain runs on a sugar called **glucose**, delivered by the blood. Too little and you faint. Too much, over years, damages your blood vessels. How much is in all your blood right now?
    reveal: About 5 g, or **one teaspoon**. A big slice of cake brings in ten times that.
    icon: shortcake
  insulin:
    text: The flood has to go somewhere. An organ behind your stomach, the **pancreas**, senses the rise and releases **insulin**. This is a **hormone**, a message carried in the blood. It tells muscle and fat cells to let glucose in, and tells the liver to store it.
    figure:
      alt: Two muscle cells beside a blood vessel. Without insulin, glucose stays crowded in the blood. With insulin attached to the cell, gates in its surface let glucose in.
      drawing:
        height: 190
        svg: |
          <defs><path id=glucose d="M-6 0 L-3 -5 H3 L6 0 L3 5 H-3Z" fill=yellow-mid stroke=orange sw=1/></defs>
          <repeat n=2><g transform="translate({i*162} 0)"><rect x=4 y=24 w=150 h=52 rx=8 fill=red-soft/><rect x=10 y=98 w=138 h=66 rx=22 color=pink sw=3/><path d="M34 84 l8 10 l8 -10 M42 94 v8" color=purple sw=3/></g></repeat>
          <text x=79 y=12 bold>No insulin</text><text x=241 y=12 bold>With insulin</text>
          <repeat n=14><use href=#glucose transform="translate({16 + i%7*20 + noise(i)*6} {37 + floor(i/7)*20 + noise(i + 9)*8})"/></repeat>
          <text x=79 y=132>Muscle cell</text>
          <path d="M195 78 h18 l-9 12Z" fill=teal/>
          <rect x=254 y=94 w=22 h=8 fill=pink-soft/><path d="M253 90 v16 M277 90 v16" color=green sw=6/><arrow from=265,60 to=265,122 color=orange/>
          <repeat n=4><use href=#glucose transform="translate({184 + i*37} {38 + noise(i)*18})"/></repeat>
          <repeat n=10><use href=#glucose transform="translate({190 + i%5*23 + noise(i)*6} {128 + floor(i/5)*18 + noise(i + 4)*5})"/></repeat>
          <use href=#glucose transform="translate(82 179)"/><text x=93 y=179 anchor=start>Glucose</text><path d="M174 174 h16 l-8 11Z" fill=teal/><text x=195 y=179 anchor=start>Insulin</text>
  after-cake:
    sort: Order the events after you eat a slice of cake.
    answer: [Glucose crosses from gut to blood, The pancreas senses a high level, Extra insulin reaches the muscles, Blood glucose falls back, The pancreas eases off]
    ends: [First, Last]
    hint: Each event is the cause of the next.
    why: The rise triggers the very thing that undoes it, and then the trigger is gone. A loop like this is called negative feedback.
  curve:
    text: Here is the glucose in someone's blood after a sweet snack. Turn down the effect of their insulin. The level starts higher, climbs further and takes much longer to come down. That is **diabetes**.
    figure:
      alt: A graph of blood glucose over four hours. With full insulin effect it rises from 5 grams to about 7 and is back in two hours. With less, it starts higher, peaks higher and later, and stays high for hours.
      caption: A sketch of the pattern, not medical data.
      plot:
        sliders:
          effect: { label: Insulin's effect, min: 20, max: 100, step: 10, value: 100, unit: '%' }
        let: { loss: (100 - effect)/80, peakTime: 0.6 + 0.7*loss }
        x: { min: 0, max: 4, step: 1, title: Hours after eating }
        y: { min: 0, max: 16, step: 4, title: Glucose in the blood (g) }
        series:
          - { y: 5 + 2.2*(x/0.6)^2*exp(2 - 2*x/0.6), color: grey, dashed: true }
          - { y: 5 + 3*loss + (2.2 + 4.5*loss)*(x/peakTime)^2*exp(2 - 2*x/peakTime), color: orange, fill: true }
  clinic-test:
    tap: A clinic gives someone a sugary drink and tracks their blood glucose. Which result points to diabetes?
    figure: curve
    answer: It is far above normal after two hours
    wrong:
      It has risen after half an hour: That happens to everyone. Insulin responds to a rise, and does not prevent it.
      It has still not reached zero after four hours: It should never reach zero. The brain needs a steady supply.
    hint: Compare full and weak insulin. What does only the weak curve do?
    why: Working insulin clears the extra glucose in about two hours. A level that stays high shows that the message is missing or unheard.
  overnight:
    title: And between meals?
    text: Your brain alone uses about 5 g of glucose an hour, as much as your blood holds. How do you survive a night's sleep?
    reveal: When the level dips, the pancreas sends the opposite hormone, **glucagon**. It tells the liver to release what it stored.
    icon: sleeping-face
  liver-store:
    estimate: Suppose that your liver holds 96 g of stored glucose, and your resting body draws 8 g an hour from it. How long would the store last?
    answer: 12
    unit: hours
    tolerance: 0.05
    hint: How many hourly portions are in the store?
    why: 96 ÷ 8 = 12 hours, enough for a night. In a longer fast you burn more fat, and the liver makes new glucose.
  two-types:
    icon: syringe
    text: A message can fail at either end. In **type 1** diabetes, the body's defences have destroyed the cells that make insulin, so it must be injected. In **type 2**, which is far more common, insulin is made but cells respond weakly, and the pancreas cannot keep up.
  read-the-results:
    match: Match each blood test to its likeliest explanation.
    answer:
      Glucose stays high, with no insulin: Untreated type 1 diabetes
      Glucose stays high, with plenty of insulin: Early type 2 diabetes
      Glucose is very low, with plenty of insulin: Too large an injection
      Glucose is normal, with little insulin: A healthy person before breakfast
    hint: Ask whether the message is being sent, and whether it is being obeyed.
    why: High glucose means that insulin is absent or ignored. A healthy pancreas eases off as glucose falls, but injected insulin keeps working regardless.
  missed-lunch:
    gap: A friend injects her usual lunchtime insulin, then misses lunch. She is awake but turns shaky and pale. She needs ___.
    answer: a sugary drink
    wrong: [more insulin, a brisk walk, a glass of water]
    hint: The insulin is clearing glucose that never arrived.
    why: Her glucose has dropped too low, and sugar raises it within minutes. Insulin or exercise would push it lower still.
