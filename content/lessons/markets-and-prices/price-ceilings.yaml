takeaway: A price held below equilibrium helps those who still get the good, but creates a shortage that tends to grow as sellers adjust.
keywords: [rent control, price ceiling, rent cap, shortage, housing, waiting list, black market, price controls]
steps:
  stockholm:
    title: Nine years in the queue
    text: In Stockholm, rents are held below what people would pay, and many flats are handed out by a waiting list. The typical wait has been around nine years, and far longer in the centre. A legal maximum price is called a **price ceiling**. Why does it come with a queue?
    icon: houses
  cap:
    text: In this imaginary town, eight flats are let to eight households at a rent of 800. Bring the cap down. More people want a place of their own, while some owners sell up or leave rooms empty. The rent can no longer rise to close the gap.
    figure:
      alt: Eight flats are let at a rent of 800. For every 100 that the cap falls below this, one flat is withdrawn and one more household looks for a flat. Those without one stand in a queue.
      drawing:
        height: 180
        sliders:
          cap: { label: Rent cap, min: 400, max: 1000, step: 100, value: 700 }
        let: { withdrawnCount: 'max(0, 800 - cap)/100' }
        readouts: { Rent paid: '{min(cap, 800)}', Flats offered: '{8 - withdrawnCount}', Flats wanted: '{8 + withdrawnCount}' }
        svg: |
          <path d="M4 36L24 10H152L172 36Z" fill=#9A4B3A/><rect x=10 y=36 w=156 h=134 fill=#E3BE8F/><rect x=76 y=142 w=24 h=28 rx=2 fill=#6B4423/><rect x=0 y=170 w=320 h=6 fill=grey-mid/>
          <text x=246 y=62 bold>Queue</text>
          <repeat n=8><g transform="translate({19+(i%4)*36} {46+floor(i/4)*48})"><rect w=30 h=38 rx=2 fill="{i < 8 - withdrawnCount ? '#FFF2B8' : '#4A4A52'}"/><g fill=#2563C9 if="i < 8 - withdrawnCount"><circle cx=15 cy=16 r=6/><path d="M5 38a10 14 0 0 1 20 0Z"/></g></g></repeat>
          <repeat n=8><g transform="translate({200+(i%4)*30} {134-floor(i/4)*48})" fill=orange-mid if="i < 2*withdrawnCount"><circle r=6/><path d="M-8 24V14a8 7 0 0 1 16 0V24H5V36H1V26H-1V36H-5V24Z"/></g></repeat>
  shortage:
    estimate: In this town, how many households are left in the queue when the cap is 500?
    figure: cap
    answer: 6
    unit: households
    tolerance: 0
    hint: Compare the flats wanted with the flats offered.
    why: Eleven want a flat and five are offered. Three of the six are newcomers drawn by the low rent, and three would have been housed without the cap.
  high-cap:
    gap: The market rent in a town is 800. A new law caps rents at 1,000. The rent will now be ___.
    answer: 800
    wrong: [900, "1,000", 600]
    hint: Does the law forbid anything that was happening?
    why: A ceiling matters only when it is below the equilibrium. A landlord who asked for 1,000 would still lose tenants to cheaper rivals.
  rationing:
    text: When price stops deciding who gets a flat, something else must. It may be waiting, luck, connections or secret payments. Landlords with a queue outside have little reason to do repairs, and tenants cling to flats that no longer suit them.
  who-gains:
    match: A city caps rents well below the market level. Match each person to the likely effect.
    answer:
      A tenant who plans to stay for life: Saves money every month
      A nurse moving to the city: Struggles to find any flat
      A tenant offered a better job far away: Hesitates to give up the lease
      An owner whose tenant has left: Considers selling instead of letting
    hint: Ask who already has a lease, and who needs a new one.
    why: The cap helps insiders, rich or poor, and gives them security. Much of the cost falls on people who are still outside.
  long-run:
    text: Buildings do not vanish overnight, so at first supply hardly changes. Over the years, owners convert flats and build fewer. When San Francisco extended rent control in 1994, covered tenants became more likely to stay, but affected landlords eventually supplied about 15% less rental housing.
    figure:
      alt: A cap lies below the market rent. The first-year supply curve is steep, so the shortage is small. The ten-year supply curve is flatter, so the shortage is much larger.
      caption: A sketch.
      plot:
        x: { min: 0, max: 10, title: Flats, ticks: none }
        y: { min: 0, max: 10, title: Rent, ticks: [[3.5, Cap]] }
        series:
          - { points: [[3.8, 9.5], [8.2, 1.5]], label: Demand, color: blue }
          - { points: [[5.6, 1.5], [6.4, 9.5]], label: Supply at first, color: green }
          - { points: [[1, 2.65], [9.5, 7.5]], label: Supply later, color: purple }
        guides: [{ y: 3.5, color: orange }]
        points: [{ x: 2.5, y: 3.5, color: purple }, { x: 5.8, y: 3.5, color: green }, { x: 7.1, y: 3.5, color: blue }]
  years:
    timeline: A strict rent cap covers both old and new buildings. Order its likely effects.
    answer: { Sitting tenants pay less: First month, Flats are sold off as their tenants leave: Year 3, The rental stock is old and much smaller: Year 25 }
    hint: Which things can change at once, and which take years?
    why: The benefits come first and the costs build slowly. That is why many modern schemes exempt new buildings, or only limit how fast rents may rise.
  no-queue:
    tap: A city has too few flats. Which policy would lower rents and also house more people?
    answer: Allowing many more homes to be built
    wrong:
      Setting an even lower cap: Rents would fall, but so would the number of flats offered.
      Giving every renter some cash: That raises demand, which pushes rents up.
    hint: Which change makes price fall while quantity rises?
    why: Only a rise in supply does both. A cap or a grant changes who gets the existing flats, and what they pay.
