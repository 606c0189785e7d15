takeaway: You work on a copy in fast memory, which forgets when the power goes, and saving copies it to slower storage, which remembers.
keywords: [memory, RAM, storage, save, power cut, lost work, SSD, autosave, slow computer]
steps:
  power-cut:
    title: Where did it go?
    text: You have been typing for an hour when the power fails. Afterwards, ten years of photos are still on the computer, but the last hour's work has gone. Why was only the newest thing lost?
    reveal: "**It was kept in a different place.** A computer has two, and one of them forgets."
    icon: high-voltage
  two-places:
    text: "**Storage** keeps your files, with or without power. Opening a file copies it into **memory**, or RAM, and your typing changes only that copy. Memory holds bits as tiny electric charges that leak, and must be topped up many times a second. Saving copies your work back to storage."
    figure:
      alt: A document of two lines is copied from storage into memory. Two more lines are typed and saved, then another two are typed. When the power fails, memory is empty and storage has four lines.
      drawing:
        height: 186
        sliders:
          s: { label: Action, stages: [Open, Type, Save, Type more, Power cut], value: 0 }
        let: { inMemory: [2, 4, 4, 6, 0], inStorage: [2, 2, 4, 4, 4] }
        svg: |
          <rect x=14 y=126 w=120 h=32 rx=3 fill=#2E8B57/><repeat n=4><rect x={22+i*27} y=131 w=22 h=16 rx=1 fill=#1E2430/></repeat><repeat n=19><rect x={18+i*6} y=152 w=4 h=6 fill=yellow-mid/></repeat>
          <rect x=196 y=126 w=100 h=32 rx=6 fill=grey-mid/><path d="M208 142h48" color=black opacity=0.4 sw=4/><circle cx=282 cy=142 r=4 fill=teal-mid/>
          <text x=74 y=173 bold>Memory</text><text x=246 y=173 bold>Storage</text>
          <path d="M204 6h68l16 16v94h-84Z" fill=white stroke=grey-mid/>
          <path if="s < 4" d="M32 6h68l16 16v94h-84Z" fill=white stroke=grey-mid/>
          <g if="s == 4"><path d="M32 6h68l16 16v94h-84Z" fill=none stroke=muted dashed sw=1/><text x=74 y=62 color=muted>Empty</text></g>
          <repeat n=6><path if="i < inMemory[s]" d="M44 {30+i*14}h{58-i%2*16}" color="{i < inStorage[s] ? 'blue-mid' : 'orange-mid'}" sw=5/><path if="i < inStorage[s]" d="M216 {30+i*14}h{58-i%2*16}" color=blue-mid sw=5/></repeat>
          <arrow if="s == 0" from=194,66 to=126,66 color=blue sw=3>copy</arrow><arrow if="s == 2" from=126,66 to=194,66 color=blue sw=3>copy</arrow>
  what-survives:
    estimate: You open an essay of 500 words, add 300, and save. Then you delete 200 words, and the power fails. There is no autosave. How long is the essay when you reopen it?
    answer: 800
    unit: words
    tolerance: 0
    hint: What was in memory at the moment of the last save?
    why: Storage holds the 800 words that you saved. The deletion happened only in memory, so it was forgotten like any other unsaved change.
  when-equal:
    tap: Step through these actions. Straight after which one would a power cut lose some of your work?
    figure: two-places
    answer: Type
    wrong:
      Open: Opening copies the file. The original is still in storage.
      Save: The two copies match at that point, so nothing is lost with memory.
    hint: Look for a stage at which the two pages differ.
    why: New typing exists only in memory until it is saved. Apps with autosave simply do that copying for you every few seconds.
  speed:
    title: So why use memory at all?
    text: Because it is so much faster. Memory answers the processor in about a ten-millionth of a second. To get a feel for the gap, stretch that moment to one second, and stretch the others to match.
    figure:
      alt: If fetching from memory took 1 second, fetching from a flash storage chip would take about 17 minutes and from a spinning hard disk about a day.
      caption: Rough figures for fetching one small piece of data.
      table: |
        Fetch from | Stretched wait | Like going to
        Memory | 1 second @green | your pocket
        Flash storage | 17 minutes @orange | the shops
        Spinning disk | about a day @red | another continent
  waiting:
    sort: A game needs a picture. Order these by how long it must wait.
    answer: [It is already in RAM, It is on a flash chip, It is on a spinning disk, It is on a disk that must start spinning first]
    ends: [Shortest wait, Longest wait]
    hint: Electronics beat moving parts, and the working copy beats everything.
    why: A "Loading" screen is the wait while things are copied from storage into memory. Once they are there, the game can reach them about a thousand times faster, or more.
  two-sizes:
    text: Memory also costs far more for each gigabyte, so a phone may have 8 GB of it beside 128 GB of storage. Think of a small desk and a big cupboard. When the desk is full, something must be put away, and slowly fetched again when you want it.
    icon: file-cabinet
  complaints:
    match: Match each complaint to its likeliest cure.
    answer:
      There is no room for another video: More storage
      It crawls when many apps are open: More memory
      I lose an hour's work in every power cut: Saving more often
    hint: Is the trouble with keeping things, working on them, or copying between the two?
    why: Storage limits how much you can keep, and memory limits how much can be open at once. No amount of either protects work that has not been saved.
  restart:
    gap: Switching off and on again often cures a muddled computer without harming your photos, because it wipes only the ___.
    answer: memory
    wrong: [storage, saved files, installed apps]
    hint: Which part needs power to hold on to anything?
    why: The muddle is usually in the working copies. A restart throws them away and loads clean ones from storage.
