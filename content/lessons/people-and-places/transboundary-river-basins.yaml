takeaway: Dams upstream can change a shared river's timing, silt and fish without using up its water, so the gains and the costs fall in different countries.
keywords: [Mekong, river, dam, water conflict, hydropower, upstream, downstream, delta, basin, Nile]
steps:
  backwards:
    title: The river that runs backwards
    text: Each monsoon, the Mekong rises so high that it pushes a tributary in Cambodia into reverse. Tonle Sap lake swells to five times its area, and its flooded forests breed fish that feed millions. But that water has come past four other countries, and they have plans for it.
    figure:
      alt: The Mekong flows from China, past Myanmar, through Laos and along Thailand, across Cambodia and out through its delta in Vietnam. Large dams lie far upstream of Tonle Sap lake.
      map:
        region: 8N 92E to 28N 114E
        borders: true
        routes: |
          28N 98.9E -- 24.7N 100.1E -- 22N 100.9E -- 20.3N 100.1E -- 19.9N 102.1E -- 18.1N 101.6E -- 18.3N 103.9E -- 16.5N 104.8E -- 14.5N 105.9E -- 12.4N 106E -- 11.6N 105E -- 9.8N 106.4E: Mekong @blue
        places: |
          Largest dams: 23.6N 100.4E @red
          Tonle Sap (Cambodia): 12.9N 104.1E @teal
          Delta (Vietnam): 10N 106E @green
        labels: |
          China: 26N 107E
          Myanmar: 21N 96E
          Laos: 20N 103.7E
          Thailand: 15.8N 101E
  basin:
    text: All the land that drains to one river is its **basin**, and about two people in five live in a basin shared between countries. The sharing is lopsided. What happens upstream flows down, and little flows back. China and Laos have built large dams on the Mekong to generate electricity.
  leverage:
    sort: The Mekong flows south from China to a delta in Vietnam. Order these countries by how exposed they are to other countries' dams.
    figure: backwards
    answer: [China, Laos, Cambodia]
    ends: [Least exposed, Most exposed]
    hint: Count who lies upstream of each.
    why: China holds the source. Laos is both downstream and upstream, so it suffers from dams and builds them. Cambodia receives the effects of nearly everyone's.
  pulse:
    text: Apart from evaporation, a power dam uses up no water. It stores the flood and releases it in the dry season, because customers want electricity all year. Add storage to this river, and watch the peak that the lake depends on.
    figure:
      alt: River flow over a year averages 100 and peaks at 180 in September. Storage flattens the curve without changing the average. Each 10% of smoothing lowers the peak by 8. The forests flood above 140.
      caption: A model river, with an average flow of 100.
      plot:
        sliders:
          smoothing: { label: Swing removed by dams, min: 0, max: 80, step: 10, value: 0, unit: "%" }
        x: { min: 1, max: 13, ticks: [[3, Mar], [6, Jun], [9, Sep], [12, Dec]] }
        y: { min: 0, max: 200, step: 50, title: Flow }
        series:
          - { y: 100+80*cos((x-9)*pi/6), color: grey, dashed: true }
          - { y: 100+0.8*(100-smoothing)*cos((x-9)*pi/6), color: blue, fill: true }
        guides: [{ y: 140, label: Forests flood, color: green }]
  lost-flood:
    gap: In this model, the river no longer rises above the level that floods the forests once dams remove ___% of its seasonal swing.
    figure: pulse
    answer: 50
    hint: Slide until the peak only just touches the dashed line.
    why: Halving the swing lowers the peak from 180 to 140. The year's total is unchanged, and the fish have lost their nursery.
  same-water:
    tap: A dam operator says, "We pass on every drop each year, so nobody downstream is affected." What is the flaw?
    answer: It matters when the water arrives
    wrong:
      Turbines use up most of the water: Water passes through a turbine and carries on downriver.
      Water loses its goodness in making power: The water itself is unchanged. Only its height has been used.
      Dams always make the dry season drier: Power dams usually raise dry-season flow, which some farmers welcome.
    hint: Two curves can enclose the same area and have different shapes.
    why: Fish, farms and lakes are tuned to the yearly pulse. An agreement that only shares out volumes misses that.
  silt:
    text: A river also carries mud, and in a still reservoir the mud settles. That matters 2,000 km away. A delta is soft ground that is always sinking, and it stays above the sea only if floods add fresh layers. Vietnam's grows half of that country's rice. Pumping groundwater and dredging sand make it sink and erode faster.
    figure:
      alt: A muddy river enters a reservoir and drops its silt behind the dam. Clear water flows on to a low delta beside the sea.
      drawing:
        height: 150
        svg: |
          <path d="M30 44H134V100H30Z" fill=blue-mid/><rect x=270 y=116 w=46 h=30 fill=blue-mid/><path d="M30 44Q70 48 90 74L134 88V100L30 60Z" fill=orange-mid/>
          <path d="M4 38L30 48L110 94L200 112H280L296 146H4Z" fill=brown-mid/><path d="M4 35L32 45" stroke=orange-mid sw=5/><path d="M146 98L200 110H214" fill=none stroke=blue-mid sw=4/><path d="M130 34h9l14 70l-23 -4Z" fill=grey-mid/>
          <icon name=sheaf-of-rice x=236 y=100 size=24/><icon name=sheaf-of-rice x=262 y=100 size=24/><arrow from=250,118 to=250,140 stroke=black sw=1.5/>
          <label x=72 y=16 to=66,58>Silt is trapped</label><text x=252 y=70>The delta sinks</text>
  delta:
    estimate: A delta stands 80 cm above the sea. It sinks by 12 mm a year, and the sea rises by 4 mm a year. With no new silt, how long until it is at sea level?
    answer: 50
    unit: years
    tolerance: 0.05
    hint: Both changes close the same gap.
    why: 800 mm ÷ 16 mm a year = 50 years. These figures are close to estimates for the Mekong delta, home to about 17 million people.
  bargains:
    text: Nobody owns a shared river. International law asks for fair use and no significant harm, but has no police. The Mekong's commission cannot veto a dam, and China is not a member. Still, states have signed hundreds of water treaties and very rarely fought over rivers. The trick is to trade **benefits**.
  deals:
    match: Match each downstream worry to a deal that would ease it.
    answer:
      Sudden releases sweep away boats: Share dam schedules in advance
      The lake no longer fills: Let out a planned flood each year
      The delta is starved of mud: Fit low gates to flush the reservoir
      All of the profit stays upstream: Sell neighbours cheap electricity
    hint: The worries concern warning, timing, silt and money.
    why: Each costs the dam's owner something, so downstream states must offer something back, such as trade or investment. Egypt and Ethiopia face the same kind of bargain on the Nile.
