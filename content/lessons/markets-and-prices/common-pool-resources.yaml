takeaway: A resource open to all gets overused because each user keeps the gain and shares the damage, unless rules limit what people take.
keywords: [tragedy of the commons, overfishing, common resources, Ostrom, quota, cod, groundwater, sustainability]
steps:
  cod:
    title: The fish that ran out
    text: For nearly 500 years, the sea off Newfoundland was famous for its cod. By 1992 so few were left that Canada closed the fishery, and about 30,000 people lost their work. Why would people destroy the thing that they live on?
    icon: fish
  lake:
    text: Picture a lake where anyone may fish. Running a boat costs 4 baskets of fish a week. The first boat catches 15, but each extra boat thins the stock and lowers *every* boat's catch by one. Add boats, and watch the total profit.
    figure:
      alt: Boats float above a shoal that shrinks as more join. Each boat's catch is 16 baskets minus the number of boats, and its cost is 4.
      drawing:
        height: 170
        sliders:
          boatCount: { label: Boats, min: 1, max: 12, step: 1, value: 2 }
        readouts: { Catch per boat: '{16 - boatCount}', Profit per boat: '{12 - boatCount}', Total profit: '{boatCount*(12 - boatCount)}' }
        svg: |
          <path d="M0 48H320V170H0Z" fill=#B99A6B/><path d="M0 48H320Q318 164 250 164H70Q2 164 0 48Z" fill=#3D8FCB/>
          <repeat n=30><path d="M-9 0Q-1 -7 6 -1L11 -5V5L6 1Q-1 7 -9 0Z" fill=#E8F3FA transform="translate({44+((i*7)%30%10)*25+noise(i)*8} {76+floor((i*7)%30/10)*28+noise(i+50)*14})" if="i < 2*(16 - boatCount)"/></repeat>
          <repeat n=12><g transform="translate({160+(i-(boatCount-1)/2)*26} 44)" if="i < boatCount"><path d="M-12 0H12L8 9H-8Z" fill=red-mid/><path d="M-2 -2V-28L11 -2ZM-4 -2V-20L-11 -2Z" fill=yellow-mid/></g></repeat>
  best-fleet:
    gap: A village that owned this lake, and wanted the largest total profit, would send out ___ boats.
    figure: lake
    answer: 6
    accept: [six]
    hint: Add boats until the total stops rising.
    why: Six boats make 6 each, or 36 in all. Five or seven make 35.
  seventh:
    text: Now think like the owner of a seventh boat. She would make a profit of 5, so she launches. The other six lose one basket each, so the village as a whole is poorer. She keeps **all of the gain**, and the damage is **spread over everyone else**.
  ninth:
    tap: Eight boats each make a profit of 4. A ninth joins, and now all nine make 3. What has it done to the total profit?
    answer: Lowered it by 5
    wrong:
      Raised it by 3: That is the newcomer's gain, without the others' loss.
      Lowered it by 8: That is the others' loss, without the newcomer's gain.
      Lowered it by 1: Each of the eight loses 1.
    hint: Work out the total before and after.
    why: It falls from 32 to 27. Joining is sensible for the ninth owner and harmful for the group.
  open-access:
    estimate: Anyone may fish this lake, and boats keep coming until there is no profit left in it. How many boats end up there?
    figure: lake
    answer: 12
    unit: boats
    tolerance: 0.09
    hint: Find where a boat's catch only just covers its cost.
    why: Twelve boats catch 4 each, or 48 in all. Six would have caught 60. Twice the effort lands fewer fish, which is called the tragedy of the commons.
  definition:
    text: The trouble needs two ingredients. What one person takes is gone for the others, and it is hard to keep anyone out. Something with both is a **common-pool resource**.
  kinds:
    match: Match each thing to its description.
    answer:
      Groundwater under many farms: Gets used up, and is hard to fence off
      A loaf in a bakery: Gets used up, and is easy to fence off
      The beam of a lighthouse: Is not used up, and is hard to fence off
      A film on a paid website: Is not used up, and is easy to fence off
    hint: Does my use leave less for you? Can someone stop me?
    why: Only the groundwater has both ingredients. Every well lowers the level for all, so each farmer has a reason to pump before the others do.
  ostrom:
    text: The tragedy is not inevitable. Elinor Ostrom studied Swiss pastures, Japanese forests and Philippine canals that villagers had shared well for centuries. They had clear membership, rules that the users helped to make, monitoring, and penalties that started small. Governments can also set catch limits, as Iceland does.
  rule:
    tap: A fishing village wants its lake to recover. Which plan is most likely to last?
    answer: Catch limits, checked by neighbours
    wrong:
      A poster asking everyone to take a little less: Those who hold back just leave more for those who do not.
      A fuel subsidy to help the struggling crews: Lower costs draw in more boats, and the stock falls further.
    hint: Which plan changes what an individual gains by taking more?
    why: People will hold back if they can see that others are doing so too, and that cheats are caught.
